import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FAB } from 'react-native-paper';
import { GAP, RADIUS } from '../../theme/metrics';
import { RoundButton } from '../common/round-button';
import { useAddMenu } from './use-add-menu';

/** The height that a list must leave free, so that its last row clears the buttons. */
export const ADD_BUTTONS_CLEARANCE = 88;

export function AddButtons(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showAddMenu = useAddMenu();
  return (
    <View style={styles.buttons}>
      <RoundButton
        icon="wand-magic-sparkles"
        label={t('gear.otherWaysToAdd')}
        color="accent"
        fill="tabPill"
        onPress={showAddMenu}
      />
      <FAB
        icon="plus"
        mode="flat"
        accessibilityLabel={t('gear.addItem')}
        onPress={() => navigation.navigate('ItemEditor', {})}
        style={styles.fab}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    right: 16,
    bottom: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
  },
  fab: { borderRadius: RADIUS.pill },
});
