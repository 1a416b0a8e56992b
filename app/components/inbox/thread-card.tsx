import { getLocalDate } from '@kitwarden/contract/dates';
import type { Thread } from '@kitwarden/contract/threads';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatManufacturerAndModel, joinDetails } from '../../gear/item-text';
import { useFormatters } from '../../hooks/use-formatters';
import { useTabNavigation } from '../../hooks/use-tab-navigation';
import { useToday } from '../../store/today-store';
import { AppText } from '../common/app-text';
import { Avatar } from '../common/avatar';
import { Badge } from '../common/badge';
import { Card } from '../common/card';
import { Touchable } from '../common/touchable';
import { getCounterpartAlias } from './counterpart-alias';

interface ThreadCardProps {
  thread: Thread;
  /** The thread is showing beside the list. */
  isOpen: boolean;
}

export function ThreadCard({ thread, isOpen }: ThreadCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatTimestampDate } = useFormatters();
  const { openThread } = useTabNavigation();
  const { subject, unreadCount } = thread;
  const { text, sentAt, outgoing } = thread.lastMessage;
  const isFromToday = getLocalDate(new Date(sentAt)) === useToday();
  const alias = getCounterpartAlias(thread);
  const subjectName =
    subject &&
    (formatManufacturerAndModel(subject) ||
      t(`categories.${subject.category}`));

  return (
    <Touchable onPress={() => openThread(thread.id)}>
      <Card isHighlighted={isOpen}>
        <Avatar alias={alias} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <AppText variant="heading">{alias}</AppText>
            {unreadCount > 0 && (
              <Badge
                icon="envelope"
                label={t('inbox.unreadCount', { count: unreadCount })}
                color="primaryFill"
                filled
              />
            )}
          </View>
          <AppText variant="caption" color="secondaryText">
            {joinDetails(
              subjectName,
              isFromToday ? formatTime(sentAt) : formatTimestampDate(sentAt),
            )}
          </AppText>
          <AppText
            variant={unreadCount > 0 ? 'value' : 'body'}
            numberOfLines={2}
          >
            {outgoing ? t('inbox.ownMessage', { text }) : text}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', justifyContent: 'space-between', gap: 8 },
});
