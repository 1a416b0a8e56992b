import type { Item } from '@kitwarden/contract/items';
import { findOpenLoan } from '@kitwarden/contract/loans';
import {
  getEditError,
  getFlagError,
  getTransferError,
} from '@kitwarden/contract/status';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { AsyncHandler } from '../../hooks/use-async-handler';
import { openSheet } from '../../store/sheet-store';
import { MIN_TARGET_SIZE, RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { FlagSheet } from '../actions/flag-sheet';
import { LoanSheet } from '../actions/loan-sheet';
import { useItemActions } from '../actions/use-item-actions';
import { AppText } from '../common/app-text';
import { Icon, type IconName } from '../common/icon';
import { Touchable } from '../common/touchable';

/** Below this, five labels in one row would touch. */
const SINGLE_ROW_MIN_WIDTH = 360;

interface ActionButtonProps {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress: AsyncHandler;
}

function ActionButton({
  icon,
  label,
  disabled,
  onPress,
}: ActionButtonProps): ReactElement {
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  return (
    <Touchable
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.action,
        width / fontScale < SINGLE_ROW_MIN_WIDTH && styles.thirdWidth,
      ]}
    >
      <View
        style={[
          styles.disc,
          { backgroundColor: colors.surface, borderColor: colors.hairline },
        ]}
      >
        <Icon name={icon} size={16} />
      </View>
      <AppText variant="badge">{label}</AppText>
    </Touchable>
  );
}

export function ActionBar({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { recoverItems, returnItems, deleteItem } = useItemActions();
  const itemId = item.id;
  // Whatever disables another action also disables Transfer, so one reason covers all.
  const restriction = getTransferError(item);

  async function deleteAndLeave(): Promise<void> {
    if (await deleteItem(item)) {
      navigation.goBack();
    }
  }

  return (
    <View style={styles.container}>
      <View style={styles.bar}>
        <ActionButton
          icon="pen"
          label={t('common.edit')}
          disabled={getEditError(item) !== null}
          onPress={() => navigation.navigate('ItemEditor', { itemId })}
        />
        {findOpenLoan(item.loans) ? (
          <ActionButton
            icon="rotate-left"
            label={t('item.actions.returned')}
            onPress={() => returnItems([item])}
          />
        ) : (
          <ActionButton
            icon="handshake"
            label={t('item.actions.lend')}
            disabled={restriction !== null}
            onPress={() => openSheet(<LoanSheet itemIds={[itemId]} />)}
          />
        )}
        {item.flag ? (
          <ActionButton
            icon="circle-check"
            label={t('item.actions.recovered')}
            onPress={() => recoverItems([item])}
          />
        ) : (
          <ActionButton
            icon="triangle-exclamation"
            label={t('item.actions.report')}
            disabled={getFlagError(item) !== null}
            onPress={() => openSheet(<FlagSheet candidateIds={[itemId]} />)}
          />
        )}
        <ActionButton
          icon="right-left"
          label={t('transfer.title')}
          disabled={restriction !== null && !item.transfer}
          onPress={() => navigation.navigate('Transfer', { itemId })}
        />
        <ActionButton
          icon="trash"
          label={t('common.delete')}
          disabled={item.transfer !== null}
          onPress={deleteAndLeave}
        />
      </View>
      {restriction && (
        <AppText variant="caption" color="secondaryText" centered>
          {t(`item.restrictions.${restriction}`)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8 },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    rowGap: 8,
  },
  action: { alignItems: 'center', gap: 4 },
  thirdWidth: { minWidth: '33%' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
});
