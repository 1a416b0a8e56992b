import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/metrics';
import { AppText } from './app-text';
import { HeaderBar } from './header-bar';
import { RoundButton } from './round-button';

interface StackHeaderProps {
  title: string;
  trailing?: ReactNode;
}

export function StackHeader({
  title,
  trailing,
}: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderBar
      fill="surface"
      leading={
        <RoundButton
          icon="chevron-left"
          label={t('common.back')}
          fill="page"
          onPress={navigation.goBack}
        />
      }
      trailing={trailing}
    >
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {title}
      </AppText>
    </HeaderBar>
  );
}
