import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreference } from '../../store/app-context';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/metrics';
import { useAppColorScheme } from '../../theme/theme-context';
import { AppText } from './app-text';
import { HeaderBar } from './header-bar';
import { Icon } from './icon';
import { RoundButton } from './round-button';

export function TabHeader({ leading }: { leading?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const [, setThemeMode] = usePreference('themeMode');
  const otherScheme = useAppColorScheme() === 'dark' ? 'light' : 'dark';
  return (
    <HeaderBar
      fill="page"
      leading={leading}
      trailing={
        <RoundButton
          icon="circle-half-stroke"
          label={t(`common.switchTheme.${otherScheme}`)}
          onPress={() => setThemeMode(otherScheme)}
        />
      }
    >
      <Icon name="brand" size={22} color="accent" />
      <AppText
        role="heading"
        variant="button"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {t('common.appName')}
      </AppText>
    </HeaderBar>
  );
}
