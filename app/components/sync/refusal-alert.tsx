import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOutboxCount } from '../../store/account-context';
import { CENTERED_COLUMN, GAP } from '../../theme/metrics';
import { ActionRow } from '../common/action-row';

/** Stays until every refused change has been retried or discarded. */
export function RefusalAlert(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useOutboxCount('refused');
  return count === 0 ? null : (
    <View style={styles.container}>
      <ActionRow
        icon="circle-exclamation"
        label={t('sync.refusedCount', { count })}
        isDestructive
        onPress={() => navigation.navigate('SyncQueue')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...CENTERED_COLUMN, paddingHorizontal: GAP, paddingTop: GAP },
});
