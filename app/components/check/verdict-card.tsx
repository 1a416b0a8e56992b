import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { AppText } from '../common/app-text';
import { Icon } from '../common/icon';

const APPEARANCES = {
  flagged: {
    icon: 'triangle-exclamation',
    fill: 'dangerFill',
    content: 'onFill',
  },
  similar: { icon: 'circle-question', fill: 'warningFill', content: 'onFill' },
  // Neutral and not green, because the absence of a report proves nothing.
  notFlagged: { icon: 'circle-info', fill: 'surface', content: 'text' },
} as const;

interface VerdictCardProps {
  verdict: keyof typeof APPEARANCES;
  subtitle?: string;
  serial?: string;
}

export function VerdictCard({
  verdict,
  subtitle,
  serial,
}: VerdictCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { icon, fill, content } = APPEARANCES[verdict];
  return (
    <View style={[styles.card, { backgroundColor: colors[fill] }]}>
      <Icon name={icon} size={32} color={content} />
      <AppText role="heading" variant="display" color={content} centered>
        {t(`check.verdicts.${verdict}.title`)}
      </AppText>
      {subtitle !== undefined && (
        <AppText variant="button" color={content} centered>
          {subtitle}
        </AppText>
      )}
      {serial !== undefined && (
        <AppText variant="title" color={content} monospace centered selectable>
          {serial}
        </AppText>
      )}
      <AppText color={content} centered>
        {t(`check.verdicts.${verdict}.message`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: 4,
    padding: 20,
    borderRadius: RADIUS.card,
  },
});
