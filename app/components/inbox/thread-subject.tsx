import type { Thread } from '@kitwarden/contract/threads';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatManufacturerAndModel } from '../../gear/item-text';
import { useTabNavigation } from '../../hooks/use-tab-navigation';
import { useItem } from '../../store/account-context';
import { CENTERED_COLUMN, GAP } from '../../theme/metrics';
import { Badge } from '../common/badge';
import { Touchable } from '../common/touchable';
import { GearCard } from '../gear/gear-card';
import { STATUS_BADGES } from '../gear/item-appearance';
import { ItemBadges } from '../gear/item-badges';

interface ThreadSubjectProps {
  subject: NonNullable<Thread['subject']>;
  /** Null before the first message. */
  thread: Thread | null;
}

/** The owner sees their own item, and the checker what was published of it. */
export function ThreadSubject({
  subject,
  thread,
}: ThreadSubjectProps): ReactElement {
  const { t } = useTranslation();
  const { openItem } = useTabNavigation();
  const item = useItem(thread?.itemId);
  return (
    <View style={styles.container}>
      {item ? (
        <Touchable onPress={() => openItem(item.id)}>
          <GearCard gear={item}>
            <ItemBadges item={item} />
          </GearCard>
        </Touchable>
      ) : (
        <GearCard
          gear={{
            name: formatManufacturerAndModel(subject),
            category: subject.category,
          }}
        >
          {!thread?.readOnly && (
            <Badge
              {...STATUS_BADGES[subject.type]}
              label={t(`statuses.${subject.type}`)}
            />
          )}
        </GearCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...CENTERED_COLUMN, paddingHorizontal: GAP, paddingTop: GAP },
});
