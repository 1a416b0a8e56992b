import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { describeError } from '../../api/error-text';
import { hasErrorCode } from '../../api/request-error';
import type { AsyncHandler } from '../../hooks/use-async-handler';
import { useColors } from '../../theme/theme-context';
import { EmptyState } from './empty-state';
import { PillButton } from './pill-button';

interface LoadStateProps {
  /** Null while loading. */
  error: unknown;
  onRetry: AsyncHandler;
}

/** Replaces content that has not loaded: a spinner, or the error with a retry. */
export function LoadState({ error, onRetry }: LoadStateProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  if (error === null) {
    return (
      <ActivityIndicator
        accessibilityLabel={t('common.loading')}
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  return (
    <EmptyState
      icon={hasErrorCode(error, 'offline') ? 'wifi' : 'circle-exclamation'}
      title={t('common.loadFailed')}
      message={describeError(error)}
    >
      <PillButton
        label={t('common.retry')}
        variant="outlined"
        onPress={onRetry}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: 32 },
});
