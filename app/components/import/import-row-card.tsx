import {
  IMPORT_PROBLEMS,
  type ImportPreview,
  type ImportProblem,
  type ImportProblemCode,
  type ImportRow,
} from '@kitwarden/contract/imports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { describeProblem } from '../../api/error-text';
import { formatManufacturerAndModel, joinDetails } from '../../gear/item-text';
import { useFormatters } from '../../hooks/use-formatters';
import { i18n } from '../../i18n/i18n';
import { AppText } from '../common/app-text';
import { Badge } from '../common/badge';
import { GearCard } from '../gear/gear-card';
import { getColumnName } from './import-settings';

const OUTCOME_BADGES = {
  added: { icon: 'circle-check', color: 'accent' },
  skipped: { icon: 'forward', color: 'secondaryText' },
  invalid: { icon: 'circle-xmark', color: 'danger' },
} as const;

function isImportProblemCode(
  code: ImportProblem['code'],
): code is ImportProblemCode {
  return code in IMPORT_PROBLEMS;
}

function describeImportProblem(
  preview: ImportPreview,
  { code, columnIndex, value, values }: ImportProblem,
): string {
  const cause = isImportProblemCode(code)
    ? i18n.t(`imports.problems.${code}`, { replace: values })
    : describeProblem({ code, values });
  return columnIndex === null
    ? cause
    : `${joinDetails(getColumnName(preview, columnIndex), value)}: ${cause}`;
}

/** What one row of the file becomes, and its problems. */
export function ImportRowCard({
  preview,
  row,
}: {
  preview: ImportPreview;
  row: ImportRow;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatPrice } = useFormatters();
  const { item, outcome } = row;
  const details = joinDetails(
    row.needsOwnNumber && outcome === 'added' && t('imports.getsOwnNumber'),
    ...item.serials.slice(1),
    formatManufacturerAndModel(item),
    item.purchaseDate && formatDate(item.purchaseDate),
    formatPrice(item.price, item.currency),
    item.seller,
    item.warrantyEnd &&
      `${t('fields.warrantyEnd')}: ${formatDate(item.warrantyEnd)}`,
    ...row.kitNames,
  );

  return (
    <GearCard gear={item}>
      {details !== '' && <AppText variant="caption">{details}</AppText>}
      <Badge
        {...OUTCOME_BADGES[outcome]}
        label={joinDetails(
          t('imports.rowNumber', { number: row.rowNumber }),
          t(`imports.outcomes.${outcome}`),
        )}
      />
      {row.problems.map((problem, index) => (
        <AppText
          key={index}
          variant="caption"
          color={problem.severity === 'error' ? 'danger' : 'warning'}
        >
          {describeImportProblem(preview, problem)}
        </AppText>
      ))}
    </GearCard>
  );
}
