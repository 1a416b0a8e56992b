import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Searchbar } from 'react-native-paper';
import { useGearList } from '../../store/account-context';
import { openSheet } from '../../store/sheet-store';
import { CENTERED_COLUMN, GAP, MIN_TARGET_SIZE } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { Icon } from '../common/icon';
import { RoundButton } from '../common/round-button';
import { FilterSheet } from './filter-sheet';

function renderSearchIcon(): ReactElement {
  return <Icon name="magnifying-glass" size={15} color="secondaryText" />;
}

export function GearSearchBar(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const query = useGearList(list => list.filter.query);
  const updateFilter = useGearList(list => list.updateFilter);

  function renderClearButton(): ReactElement | null {
    return query === '' ? null : (
      <RoundButton
        icon="xmark"
        label={t('gear.clearSearch')}
        onPress={() => updateFilter({ query: '' })}
      />
    );
  }

  return (
    <View style={styles.row}>
      <Searchbar
        value={query}
        onChangeText={text => updateFilter({ query: text })}
        placeholder={t('gear.searchPlaceholder')}
        placeholderTextColor={colors.secondaryText}
        searchAccessibilityLabel={t('gear.search')}
        autoCorrect={false}
        autoCapitalize="none"
        icon={renderSearchIcon}
        clearIcon="xmark"
        right={renderClearButton}
        inputStyle={[styles.input, { color: colors.text }]}
        style={[
          styles.searchBar,
          { backgroundColor: colors.surface, borderColor: colors.hairline },
        ]}
      />
      <RoundButton
        icon="sliders"
        label={t('gear.sortAndFilter')}
        fill="surface"
        onPress={() => openSheet(<FilterSheet />)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...CENTERED_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GAP,
    paddingTop: GAP,
    paddingBottom: 8,
  },
  searchBar: { flex: 1, borderWidth: 1 },
  input: { minHeight: MIN_TARGET_SIZE, minWidth: 0, fontSize: 14 },
});
