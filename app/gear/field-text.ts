import type { Category } from '@kitwarden/contract/categories';
import type { DocumentFields, DocumentType } from '@kitwarden/contract/files';
import type { ItemFields } from '@kitwarden/contract/item-fields';
import type { KitChanges } from '@kitwarden/contract/kits';
import type { LoanFields } from '@kitwarden/contract/loans';
import type { ServiceFields } from '@kitwarden/contract/services';
import { getFormatters } from '../i18n/formatters';
import { getLanguage, i18n } from '../i18n/i18n';

type AnyFields = Partial<
  ItemFields & LoanFields & ServiceFields & DocumentFields & KitChanges
>;
type FieldName = keyof AnyFields;

function formatValue(name: FieldName, value: string | string[]): string {
  if (Array.isArray(value)) {
    // The other lists hold ids, which mean nothing to a reader.
    return name === 'serials' ? value.join(', ') : String(value.length);
  }
  const { formatDate, formatDateTime, formatDecimal } =
    getFormatters(getLanguage());
  switch (name) {
    case 'category':
      return i18n.t(`categories.${value as Category}`);
    case 'type':
      return i18n.t(`documents.types.${value as DocumentType}`);
    case 'price':
    case 'cost':
      return formatDecimal(value);
    case 'purchaseDate':
    case 'warrantyEnd':
    case 'date':
    case 'start':
    case 'due':
      return formatDate(value);
    case 'returnedAt':
      return formatDateTime(value);
    default:
      return value;
  }
}

/** The label and value of each field in the app's language. An empty value is null. */
export function describeFields(
  fields: AnyFields,
): { label: string; value: string | null }[] {
  return (Object.keys(fields) as FieldName[]).map(name => {
    const value = fields[name];
    return {
      label: i18n.t(`fields.${name}`),
      value: value?.length ? formatValue(name, value) : null,
    };
  });
}
