import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/app-text';
import { Screen } from '../../../components/common/screen';
import { ScrollColumn } from '../../../components/common/scroll-column';
import { StackHeader } from '../../../components/common/stack-header';
import { ItemBadges } from '../../../components/gear/item-badges';
import { ActionBar } from '../../../components/item-detail/action-bar';
import { DocumentsBlock } from '../../../components/item-detail/documents-block';
import { FlagBlock } from '../../../components/item-detail/flag-block';
import { HistoryBlock } from '../../../components/item-detail/history-block';
import { IdentityBlock } from '../../../components/item-detail/identity-block';
import { LoansBlock } from '../../../components/item-detail/loans-block';
import { MoreBlock } from '../../../components/item-detail/more-block';
import { PhotosBlock } from '../../../components/item-detail/photos-block';
import { PurchaseBlock } from '../../../components/item-detail/purchase-block';
import { ServicesBlock } from '../../../components/item-detail/services-block';
import { WarrantyBlock } from '../../../components/item-detail/warranty-block';
import { RefusalAlert } from '../../../components/sync/refusal-alert';
import { useIsWideLayout } from '../../../hooks/use-layout';
import { useItem } from '../../../store/account-context';
import {
  GAP,
  LIST_PANE_WIDTH,
  MAX_CONTENT_WIDTH,
} from '../../../theme/metrics';
import type { ScreenProps } from '../../../types/navigation';
import { MissingItemScreen } from './missing-item-screen';

const MIN_COLUMN_WIDTH = 350;

export function ItemDetailScreen({
  route,
}: ScreenProps<'ItemDetail' | 'ArchivedItem'>): ReactElement {
  const { t } = useTranslation();
  const item = useItem(route.params.itemId);
  const hasTwoColumns = useIsWideLayout(LIST_PANE_WIDTH + 2 * MIN_COLUMN_WIDTH);
  if (!item) {
    return <MissingItemScreen />;
  }

  const columnStyle = [styles.column, hasTwoColumns && styles.halfWidth];
  return (
    <Screen header={<StackHeader title={t(`categories.${item.category}`)} />}>
      <RefusalAlert />
      <ScrollColumn
        key={item.id}
        contentContainerStyle={hasTwoColumns && styles.wideContent}
      >
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title">
            {item.name}
          </AppText>
          <ItemBadges item={item} />
        </View>
        <View style={[styles.column, hasTwoColumns && styles.sideBySide]}>
          <View style={columnStyle}>
            <PhotosBlock item={item} />
            <ActionBar item={item} />
            {item.flag && <FlagBlock item={item} flag={item.flag} />}
            <IdentityBlock item={item} />
            <PurchaseBlock item={item} />
            <WarrantyBlock item={item} />
          </View>
          <View style={columnStyle}>
            <DocumentsBlock item={item} />
            <ServicesBlock item={item} />
            <LoansBlock item={item} />
            <HistoryBlock item={item} />
            {!item.archived && <MoreBlock item={item} />}
          </View>
        </View>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  wideContent: { maxWidth: 2 * MAX_CONTENT_WIDTH },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: GAP,
  },
  column: { gap: GAP },
  sideBySide: { flexDirection: 'row' },
  halfWidth: { flex: 1 },
});
