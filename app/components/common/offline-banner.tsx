import { onlineManager } from '@tanstack/react-query';
import { type ReactElement, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GAP, MAX_COMPACT_FONT_SCALE } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { AppText } from './app-text';
import { Icon } from './icon';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const colors = useColors();
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
  return isOnline ? null : (
    <View style={[styles.banner, { backgroundColor: colors.warningFill }]}>
      <Icon name="wifi" size={12} color="onFill" />
      <AppText
        variant="chip"
        color="onFill"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {t('sync.offlineBanner')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: GAP,
    paddingVertical: 5,
  },
});
