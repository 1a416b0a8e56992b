import type { Category } from '@kitwarden/contract/categories';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { AppText } from '../common/app-text';
import { Card } from '../common/card';
import { Icon } from '../common/icon';
import { StoredPhoto } from '../files/photos';
import { CATEGORY_ICONS } from './item-appearance';

interface GearCardProps {
  gear: {
    name: string;
    category: Category;
    serials?: string[];
    photoKeys?: string[];
  };
  isHighlighted?: boolean;
  trailing?: ReactNode;
  /** Shown below the category and serial. */
  children?: ReactNode;
}

/** Any piece of gear: the user's own, a reported one, or one that is offered. */
export function GearCard({
  gear,
  isHighlighted,
  trailing,
  children,
}: GearCardProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const serial = gear.serials?.[0];
  const coverKey = gear.photoKeys?.[0];
  const categoryLabel = t(`categories.${gear.category}`);
  return (
    <Card isHighlighted={isHighlighted}>
      <View style={[styles.tile, { backgroundColor: colors.page }]}>
        <Icon
          name={CATEGORY_ICONS[gear.category]}
          size={26}
          color="secondaryText"
        />
        {coverKey !== undefined && (
          <StoredPhoto fileKey={coverKey} variant="thumbnail" />
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="heading">{gear.name || categoryLabel}</AppText>
        <AppText variant="caption" color="secondaryText">
          {categoryLabel}
          {serial !== undefined && ' · '}
          <AppText variant="caption" color="secondaryText" monospace>
            {serial}
          </AppText>
        </AppText>
        {children}
      </View>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 68,
    height: 68,
    borderRadius: RADIUS.row,
    overflow: 'hidden',
  },
  texts: { flex: 1, gap: 1 },
});
