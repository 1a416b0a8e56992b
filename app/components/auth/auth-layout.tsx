import { LANGUAGES } from '@kitwarden/contract/users';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePreference } from '../../store/app-context';
import { GAP } from '../../theme/metrics';
import { AppText } from '../common/app-text';
import { ChoiceChips } from '../common/choice-chips';
import { Icon } from '../common/icon';
import { Screen } from '../common/screen';
import { ScrollColumn } from '../common/scroll-column';

interface AuthLayoutProps {
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export function AuthLayout({
  title,
  message,
  footer,
  children,
}: AuthLayoutProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [language, setLanguage] = usePreference('language');
  return (
    <Screen
      header={
        <View style={[styles.header, { paddingTop: insets.top + GAP }]}>
          <ChoiceChips
            label={t('settings.language')}
            hidesLabel
            options={LANGUAGES}
            getOptionLabel={option => option.toUpperCase()}
            value={language}
            onChange={setLanguage}
          />
        </View>
      }
    >
      <ScrollColumn contentContainerStyle={styles.column}>
        <View style={styles.content}>
          <View style={styles.introduction}>
            <Icon name="brand" size={72} color="accent" />
            <AppText role="heading" variant="display" centered>
              {title}
            </AppText>
            <AppText color="secondaryText" centered>
              {message}
            </AppText>
          </View>
          {children}
        </View>
        <View>{footer}</View>
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-end', paddingHorizontal: 24 },
  column: { maxWidth: 440, paddingHorizontal: 24 },
  content: { flexGrow: 1, justifyContent: 'center', gap: GAP },
  introduction: { alignItems: 'center', gap: 8, paddingBottom: 20 },
});
