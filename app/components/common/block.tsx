import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GAP, RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { AppText } from './app-text';
import { TextButton, type TextButtonProps } from './text-button';

interface BlockProps {
  title: string;
  action?: Pick<TextButtonProps, 'label' | 'onPress'> | false;
  /** A sentence below the rows, such as what to do while there are none. */
  note?: string | false;
  children?: ReactNode;
}

export function Block({
  title,
  action,
  note,
  children,
}: BlockProps): ReactElement {
  const colors = useColors();
  return (
    <View
      role="group"
      aria-label={title}
      style={[styles.block, { borderColor: colors.hairline }]}
    >
      <View style={[styles.band, { backgroundColor: colors.band }]}>
        <AppText role="heading" variant="label">
          {title}
        </AppText>
        {action && (
          <TextButton
            {...action}
            accessibilityLabel={`${action.label}: ${title}`}
          />
        )}
      </View>
      <View style={styles.content}>
        {children}
        {note && (
          <AppText color="secondaryText" style={styles.note}>
            {note}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 48,
    paddingLeft: GAP,
    paddingRight: 6,
  },
  content: { padding: 8, gap: 8 },
  note: { padding: 4 },
});
