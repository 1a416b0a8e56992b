import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScannedCode } from '../../device/camera';
import { useDevice } from '../../store/app-context';
import { RADIUS } from '../../theme/metrics';
import { useColors } from '../../theme/theme-context';
import { AppText } from '../common/app-text';
import { Callout } from '../common/callout';
import { PillButton } from '../common/pill-button';
import { Sheet } from './sheet';

export interface ScanRequest {
  title: string;
  hint: string;
  /** Why `code` is not what was asked for, or null if it is. */
  describeRejection: (code: ScannedCode) => string | null;
}

export function ScannerSheet({
  title,
  hint,
  describeRejection,
  onScan,
}: ScanRequest & { onScan: (text: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { CodeScanner } = useDevice().camera;
  const colors = useColors();
  const [problem, setProblem] = useState<string | null>(null);

  function handleScan(code: ScannedCode): void {
    const rejection = describeRejection(code);
    if (rejection === null) {
      onScan(code.text);
    }
    setProblem(rejection);
  }

  return (
    <Sheet
      title={title}
      footer={
        problem !== null && (
          <PillButton
            label={t('scanner.scanAgain')}
            onPress={() => setProblem(null)}
          />
        )
      }
    >
      {problem === null ? (
        <>
          <View
            style={[styles.viewfinder, { backgroundColor: colors.surface }]}
          >
            <CodeScanner
              onScan={handleScan}
              onError={() => setProblem(t('scanner.cameraFailed'))}
            />
          </View>
          <AppText color="secondaryText" centered>
            {hint}
          </AppText>
        </>
      ) : (
        <Callout tone="warning" message={problem} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  viewfinder: { height: 280, borderRadius: RADIUS.card, overflow: 'hidden' },
});
