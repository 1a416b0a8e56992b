import { CATEGORIES } from '@kitwarden/contract/categories';
import { omit } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { useGearList, useKits } from '../../store/account-context';
import { GAP } from '../../theme/metrics';
import { Chip } from '../common/chip';
import { CATEGORY_ICONS } from './item-appearance';

function ScrollingRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

export function FilterChips(): ReactElement {
  const { t } = useTranslation();
  const kits = useKits();
  const { category, kitId, status, currency, attention } = useGearList(
    useShallow(list => omit(list.filter, ['query'])),
  );
  const updateFilter = useGearList(list => list.updateFilter);
  return (
    <View style={styles.container}>
      <ScrollingRow>
        <Chip
          label={t('gear.all')}
          icon="layer-group"
          isSelected={category === null}
          onPress={() => updateFilter({ category: null })}
        />
        {CATEGORIES.map(option => (
          <Chip
            key={option}
            label={t(`categories.${option}`)}
            icon={CATEGORY_ICONS[option]}
            isSelected={category === option}
            onPress={() => updateFilter({ category: option })}
          />
        ))}
      </ScrollingRow>
      <ScrollingRow>
        {status && (
          <Chip
            label={t(`statuses.${status}`)}
            icon="xmark"
            isSelected
            onPress={() => updateFilter({ status: null })}
          />
        )}
        {currency && (
          <Chip
            label={currency}
            icon="xmark"
            isSelected
            onPress={() => updateFilter({ currency: null })}
          />
        )}
        {attention && (
          <Chip
            label={t(`overview.reasons.${attention}`)}
            icon="xmark"
            isSelected
            onPress={() => updateFilter({ attention: null })}
          />
        )}
        {kits.map(kit => (
          <Chip
            key={kit.id}
            label={kit.name}
            icon="suitcase"
            isSelected={kitId === kit.id}
            onPress={() =>
              updateFilter({ kitId: kitId === kit.id ? null : kit.id })
            }
          />
        ))}
      </ScrollingRow>
    </View>
  );
}

const styles = StyleSheet.create({
  // The chips scroll through the list's gutters, and have padding of their own.
  container: { marginHorizontal: -GAP, marginBottom: -4 },
  row: { gap: 8, paddingHorizontal: GAP },
});
