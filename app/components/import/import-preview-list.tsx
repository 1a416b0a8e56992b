import type { ImportRow } from '@kitwarden/contract/imports';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP } from '../../theme/metrics';
import { CardList } from '../common/card-list';
import { ChoiceChips } from '../common/choice-chips';
import { ImportColumnsBlock } from './import-columns-block';
import { ImportOptionsBlock } from './import-options-block';
import { ImportQuestions } from './import-questions';
import { ImportRowCard } from './import-row-card';
import type { ImportSettingsProps } from './import-settings';

/** Problems first, so that they are what the list opens on. */
const OUTCOMES = ['invalid', 'added', 'skipped'] as const;

export function ImportPreviewList({
  header,
  ...settings
}: ImportSettingsProps & { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { preview } = settings;
  const [chosenOutcome, setChosenOutcome] = useState<
    ImportRow['outcome'] | null
  >(null);
  const outcomes = OUTCOMES.filter(outcome => preview.counts[outcome] > 0);
  const shownOutcome =
    outcomes.find(outcome => outcome === chosenOutcome) ?? outcomes[0] ?? null;

  return (
    <CardList
      data={preview.rows.filter(row => row.outcome === shownOutcome)}
      keyExtractor={row => String(row.rowNumber)}
      renderItem={({ item }) => <ImportRowCard preview={preview} row={item} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <ImportQuestions {...settings} />
          <ImportOptionsBlock {...settings} />
          <ImportColumnsBlock {...settings} />
          <ChoiceChips
            label={t('imports.rowCount', { count: preview.rows.length })}
            options={outcomes}
            getOptionLabel={outcome =>
              `${t(`imports.outcomes.${outcome}`)}: ${preview.counts[outcome]}`
            }
            value={shownOutcome}
            onChange={setChosenOutcome}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: GAP, paddingBottom: 8 },
});
