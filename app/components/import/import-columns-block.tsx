import {
  COLUMN_TARGETS,
  REPEATABLE_TARGETS,
  type ColumnTarget,
  type ImportColumn,
} from '@kitwarden/contract/imports';
import { omitBy, range } from 'es-toolkit';
import { truncate } from 'es-toolkit/compat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../gear/item-text';
import { AccentRow } from '../common/accent-row';
import { ActionRow } from '../common/action-row';
import { Block } from '../common/block';
import { ExpandableRows } from '../common/expandable-rows';
import { pickOption } from '../sheets/picker-sheet';
import { getColumnName, type ImportSettingsProps } from './import-settings';

const MAX_SAMPLE_LENGTH = 40;
const HEADER_ROW_NUMBERS = range(0, 21).map(String);

/** Column choices refer to one layout of the file, and do not carry over to another. */
const RESET_COLUMNS = { targets: undefined, answers: undefined };

export function ImportColumnsBlock({
  preview,
  options,
  onChange,
}: ImportSettingsProps): ReactElement {
  const { t } = useTranslation();
  const { sheetNames, sheetIndex, headerRowNumber } = preview;
  const sheetName = sheetNames[sheetIndex] ?? '';

  function getTargetLabel(target: ColumnTarget): string {
    return target === 'kit' || target === 'ignored'
      ? t(`imports.targets.${target}`)
      : t(`fields.${target}`);
  }

  function getHeaderRowLabel(number: string): string {
    return number === '0'
      ? t('imports.noHeader')
      : t('imports.rowNumber', { number });
  }

  async function pickSheet(): Promise<void> {
    const name = await pickOption({
      label: t('imports.sheet'),
      options: sheetNames,
      getOptionLabel: String,
      value: sheetName,
    });
    if (name !== null) {
      onChange({
        ...RESET_COLUMNS,
        headerRowNumber: undefined,
        sheetIndex: sheetNames.indexOf(name),
      });
    }
  }

  async function pickHeaderRow(): Promise<void> {
    const number = await pickOption({
      label: t('imports.headerRow'),
      options: HEADER_ROW_NUMBERS,
      getOptionLabel: getHeaderRowLabel,
      value: String(headerRowNumber),
    });
    if (number !== null) {
      onChange({ ...RESET_COLUMNS, headerRowNumber: Number(number) });
    }
  }

  async function pickTarget({ index, target }: ImportColumn): Promise<void> {
    const newTarget = await pickOption({
      label: getColumnName(preview, index),
      options: COLUMN_TARGETS,
      getOptionLabel: getTargetLabel,
      value: target,
    });
    if (newTarget) {
      // An earlier choice of the same target would compete with this one.
      const isRepeatable = REPEATABLE_TARGETS.includes(newTarget);
      const otherChoices = omitBy(
        options.targets ?? {},
        chosen => chosen === newTarget && !isRepeatable,
      );
      onChange({
        targets: {
          ...(otherChoices as typeof options.targets),
          [index]: newTarget,
        },
      });
    }
  }

  function renderColumn(column: ImportColumn): ReactElement {
    return (
      <AccentRow
        key={column.index}
        icon="chevron-down"
        color={column.target === 'ignored' ? 'secondaryText' : 'accent'}
        label={joinDetails(
          getColumnName(preview, column.index),
          truncate(column.sample ?? '', { length: MAX_SAMPLE_LENGTH }),
        )}
        value={getTargetLabel(column.target)}
        onPress={() => pickTarget(column)}
      />
    );
  }

  return (
    <Block title={t('imports.columns')}>
      {sheetNames.length > 1 && (
        <ActionRow
          icon="table"
          label={t('imports.sheet')}
          description={sheetName}
          onPress={pickSheet}
        />
      )}
      <ActionRow
        icon="heading"
        label={t('imports.headerRow')}
        description={getHeaderRowLabel(String(headerRowNumber))}
        onPress={pickHeaderRow}
      />
      <ExpandableRows entries={preview.columns} renderEntry={renderColumn} />
    </Block>
  );
}
