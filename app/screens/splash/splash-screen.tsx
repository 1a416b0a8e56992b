import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/common/icon';

/** Matches the launch screen, and shows only while the session loads. */
export function SplashScreen(): ReactElement {
  return (
    <View style={styles.screen}>
      <Icon name="brand" size={72} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
