import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/use-announcement';
import { FIELD_HEIGHT, RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { AppText } from '../common/app-text';

/** Binds a field component to the form value of type `Value` at `name`. */
export interface FieldBinding<Values extends FieldValues, Output, Value> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, Value>;
  label: string;
}

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  isFocused?: boolean;
  children: ReactNode;
}

/** The label, pill and message that every field has. */
export function FieldFrame({
  label,
  hint,
  error,
  isFocused,
  children,
}: FieldFrameProps): ReactElement {
  const colors = useColors();
  const validBorderColor = isFocused ? colors.accent : colors.hairline;
  const message = error ?? hint;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <AppText aria-hidden variant="label" color="secondaryText">
        {label}
      </AppText>
      <View
        style={[
          styles.pill,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : validBorderColor,
          },
        ]}
      >
        {children}
      </View>
      {message !== undefined && (
        <AppText variant="caption" color={error ? 'danger' : 'secondaryText'}>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: FIELD_HEIGHT,
    paddingRight: 4,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
});
