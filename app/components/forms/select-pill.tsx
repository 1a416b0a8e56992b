import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { AsyncHandler } from '../../hooks/use-async-handler';
import { AppText } from '../common/app-text';
import { Icon, type IconName } from '../common/icon';
import { Touchable } from '../common/touchable';
import { FieldFrame } from './field-frame';

interface SelectPillProps {
  label: string;
  valueText: string | null;
  icon: IconName;
  error?: string;
  onPress: AsyncHandler;
}

/** A field whose value is chosen in a sheet. */
export function SelectPill({
  label,
  valueText,
  icon,
  error,
  onPress,
}: SelectPillProps): ReactElement {
  const { t } = useTranslation();
  const text = valueText ?? t('common.notSet');
  return (
    <FieldFrame label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={onPress}
        style={styles.target}
      >
        <AppText
          color={valueText === null ? 'secondaryText' : 'text'}
          style={styles.value}
        >
          {text}
        </AppText>
        <Icon name={icon} size={14} color="secondaryText" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 18,
    paddingRight: 14,
  },
  value: { flexGrow: 1, fontSize: 16, lineHeight: 23 },
});
