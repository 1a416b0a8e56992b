import type { Message } from '@kitwarden/contract/threads';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/use-formatters';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { AppText } from '../common/app-text';

interface MessageBubbleProps {
  message: Message;
  previousMessage: Message | undefined;
}

export function MessageBubble({
  message,
  previousMessage,
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatTimestampDate } = useFormatters();
  const colors = useColors();
  const { text, sentAt, outgoing } = message;
  const date = formatTimestampDate(sentAt);
  const startsDay =
    !previousMessage || formatTimestampDate(previousMessage.sentAt) !== date;

  return (
    <View style={styles.container}>
      {startsDay && (
        <AppText variant="caption" color="secondaryText" centered>
          {date}
        </AppText>
      )}
      <View
        style={[
          styles.bubble,
          outgoing && styles.outgoing,
          { backgroundColor: outgoing ? colors.primaryFill : colors.surface },
        ]}
      >
        <AppText
          selectable
          color={outgoing ? 'onFill' : 'text'}
          accessibilityHint={outgoing ? t('inbox.sentByYou') : undefined}
        >
          {text}
        </AppText>
        <AppText
          variant="badge"
          color={outgoing ? 'onFill' : 'secondaryText'}
          style={styles.time}
        >
          {formatTime(sentAt)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8, paddingTop: 8 },
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '82%',
    paddingHorizontal: 14,
    paddingTop: 10,
    paddingBottom: 6,
    borderRadius: RADIUS.card,
  },
  outgoing: { alignSelf: 'flex-end' },
  time: { alignSelf: 'flex-end' },
});
