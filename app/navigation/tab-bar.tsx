import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useThreadsQuery } from '../api/thread-queries';
import { AppText } from '../components/common/app-text';
import { Icon } from '../components/common/icon';
import { Touchable } from '../components/common/touchable';
import { CENTERED_COLUMN, RADIUS } from '../theme/metrics';
import { useColors } from '../theme/theme-context';
import type { TabParams } from '../types/navigation';

const TABS = {
  GearTab: { icon: 'camera', labelKey: 'tabs.gear' },
  CheckTab: { icon: 'shield-halved', labelKey: 'tabs.check' },
  InboxTab: { icon: 'inbox', labelKey: 'tabs.inbox' },
  SettingsTab: { icon: 'gear', labelKey: 'tabs.settings' },
} as const;

interface TabButtonProps {
  name: keyof TabParams;
  isCurrent: boolean;
  unreadCount: number;
  onPress: () => void;
}

function TabButton({
  name,
  isCurrent,
  unreadCount,
  onPress,
}: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { icon, labelKey } = TABS[name];
  const label = t(labelKey);
  return (
    <Touchable
      // iOS has no trait for "tab", so VoiceOver would name no role at all.
      role={Platform.select({ ios: 'button', default: 'tab' })}
      aria-selected={isCurrent}
      aria-label={
        unreadCount > 0
          ? `${label}, ${t('inbox.unreadCount', { count: unreadCount })}`
          : label
      }
      // As in system tab bars, large text enlarges a tab on a long press only.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View
        style={[styles.pill, isCurrent && { backgroundColor: colors.tabPill }]}
      >
        <Icon name={icon} size={19} color={isCurrent ? 'accent' : 'text'} />
      </View>
      <AppText variant="badge" allowFontScaling={false}>
        {label}
      </AppText>
      {unreadCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.dangerFill }]}>
          <AppText
            variant="badge"
            color="onFill"
            centered
            allowFontScaling={false}
          >
            {unreadCount}
          </AppText>
        </View>
      )}
    </Touchable>
  );
}

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const colors = useColors();
  const unreadCount = useThreadsQuery().data?.pages[0]?.unreadCount ?? 0;

  function selectTab(route: { key: string; name: string }): void {
    // The event makes the current tab's stack return to its first screen.
    navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    navigation.navigate(route.name);
  }

  return (
    <View
      style={[
        styles.bar,
        {
          borderColor: colors.hairline,
          paddingBottom: Math.max(insets.bottom, 8),
        },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as keyof TabParams}
            isCurrent={index === state.index}
            unreadCount={route.name === 'InboxTab' ? unreadCount : 0}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { ...CENTERED_COLUMN, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 10 },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 32,
    borderRadius: RADIUS.row,
  },
  badge: {
    position: 'absolute',
    top: 7,
    left: '50%',
    marginLeft: 8,
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
  },
});
