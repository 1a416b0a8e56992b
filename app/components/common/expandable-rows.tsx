import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from './text-button';

const INITIAL_ROW_COUNT = 4;
const ROWS_PER_EXPANSION = 20;

interface ExpandableRowsProps<Entry> {
  entries: readonly Entry[];
  /** Must set a `key`. */
  renderEntry: (entry: Entry) => ReactElement;
}

export function ExpandableRows<Entry>({
  entries,
  renderEntry,
}: ExpandableRowsProps<Entry>): ReactElement {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <>
      {entries.slice(0, rowCount).map(renderEntry)}
      {entries.length > rowCount && (
        <TextButton
          label={t('common.showMore')}
          onPress={() => setRowCount(rowCount + ROWS_PER_EXPANSION)}
        />
      )}
    </>
  );
}
