import type { Item } from '@kitwarden/contract/items';
import { sumPricesByCurrency } from '@kitwarden/contract/money';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../gear/item-text';
import { useFormatters } from '../../hooks/use-formatters';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { AppText } from '../common/app-text';
import { Card } from '../common/card';
import { Icon } from '../common/icon';
import { PillButton } from '../common/pill-button';
import { Touchable } from '../common/touchable';
import { useExports } from '../exports/use-exports';

/** Counts, totals and exports the items that the list is showing. */
export function SummaryCard({ items }: { items: Item[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  const { exportSummary } = useExports();
  const totals = useMemo(() => sumPricesByCurrency(items), [items]);
  return (
    <Card>
      <Touchable
        accessibilityHint={t('overview.title')}
        onPress={() => navigation.navigate('Overview')}
        style={styles.totals}
      >
        <View style={styles.countRow}>
          <AppText variant="caption" color="secondaryText">
            {t('common.itemCount', { count: items.length })}
          </AppText>
          <Icon name="chevron-right" size={9} color="secondaryText" />
        </View>
        <AppText variant="value">
          {joinDetails(...totals.map(formatMoney)) || t('overview.title')}
        </AppText>
      </Touchable>
      <PillButton
        compact
        icon="upload"
        label={t('exporting.export')}
        onPress={() => exportSummary(items)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { flex: 1, justifyContent: 'center', minHeight: MIN_TARGET_SIZE },
  countRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
