import { LANGUAGES } from '@kitwarden/contract/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { THEME_MODES } from '../../device/device';
import { useAccount } from '../../store/account-context';
import { useDevice, usePreference, useSession } from '../../store/app-context';
import { useNotificationStore } from '../../store/notification-store';
import { ActionRow } from '../common/action-row';
import { Block } from '../common/block';
import { ChoiceChips } from '../common/choice-chips';
import { SwitchRow } from '../common/switch-row';

export function PreferencesBlock(): ReactElement {
  const { t } = useTranslation();
  const { updateProfile } = useAccount();
  const { openSettings } = useDevice();
  const [language, setLanguage] = usePreference('language');
  const [themeMode, setThemeMode] = usePreference('themeMode');
  const isPushEnabled =
    useSession(state => state.session?.user.pushEnabled) ?? false;
  const isPushDenied = useNotificationStore(state => state.isPermissionDenied);

  return (
    <Block title={t('settings.preferences')}>
      <View style={styles.choices}>
        <ChoiceChips
          label={t('settings.language')}
          options={LANGUAGES}
          getOptionLabel={option => t(`languages.${option}`)}
          value={language}
          onChange={setLanguage}
        />
        <ChoiceChips
          label={t('settings.theme')}
          options={THEME_MODES}
          getOptionLabel={mode => t(`settings.themeModes.${mode}`)}
          value={themeMode}
          onChange={setThemeMode}
        />
      </View>
      <SwitchRow
        icon="bell"
        label={t('settings.notifications')}
        description={t('settings.notificationsHint')}
        value={isPushEnabled}
        onChange={pushEnabled => updateProfile({ pushEnabled })}
      />
      {isPushEnabled && isPushDenied && (
        <ActionRow
          icon="bell-slash"
          label={t('common.openSettings')}
          description={t('settings.notificationsDenied')}
          onPress={openSettings}
        />
      )}
    </Block>
  );
}

const styles = StyleSheet.create({
  choices: { gap: 8, padding: 4 },
});
