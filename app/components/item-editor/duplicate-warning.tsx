import { getDuplicateKeys } from '@kitwarden/contract/manufacturers';
import { normalizeSerial } from '@kitwarden/contract/serials';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useOwnedItems } from '../../store/account-context';
import { Callout } from '../common/callout';
import type { ItemFormControl } from './item-form';

interface DuplicateWarningProps {
  control: ItemFormControl;
  itemId: string;
}

export function DuplicateWarning({
  control,
  itemId,
}: DuplicateWarningProps): ReactElement | null {
  const { t } = useTranslation();
  const [manufacturer, rows] = useWatch({
    control,
    name: ['manufacturer', 'serials'],
  });
  const serials = rows.map(row => normalizeSerial(row.text));
  const keys = getDuplicateKeys({ manufacturer, serials });
  const duplicate = useOwnedItems()
    // Comparing serials first avoids normalising every manufacturer at each keystroke.
    .filter(
      item =>
        item.id !== itemId &&
        item.serials.some(serial => serials.includes(serial)),
    )
    .find(item => getDuplicateKeys(item).some(key => keys.includes(key)));

  return duplicate ? (
    <Callout
      tone="warning"
      message={t('editor.duplicateSerial', { name: duplicate.name })}
    />
  ) : null;
}
