import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../api/error-text';
import { promptWithSheet } from '../../store/sheet-store';
import { logUnexpectedError } from '../../store/toasts';
import { AppText } from '../common/app-text';
import { Callout } from '../common/callout';
import { Meter } from '../common/meter';
import { PillButton } from '../common/pill-button';
import { Sheet } from './sheet';
import { useSheet } from './sheet-context';

export interface TaskControls {
  /** Aborted when the user closes the sheet. */
  signal: AbortSignal;
  /** From 0 to 1, or null while the total is unknown. */
  reportProgress(fraction: number | null): void;
}

interface ProgressSheetProps<Result> {
  title: string;
  task: (controls: TaskControls) => Promise<Result>;
  onDone: (result: Result) => void;
}

function ProgressSheet<Result>({
  title,
  task,
  onDone,
}: ProgressSheetProps<Result>): ReactElement {
  const { t } = useTranslation();
  const { close } = useSheet();
  const [fraction, setFraction] = useState<number | null>(null);
  const [error, setError] = useState<unknown>(null);
  const hasFailed = error !== null;

  useEffect(() => {
    const controller = new AbortController();
    if (!hasFailed) {
      task({ signal: controller.signal, reportProgress: setFraction }).then(
        onDone,
        (failure: unknown) => {
          if (!controller.signal.aborted) {
            logUnexpectedError(failure);
            setError(failure);
          }
        },
      );
    }
    return () => controller.abort();
  }, [task, onDone, hasFailed]);

  return (
    <Sheet
      title={title}
      footer={
        hasFailed ? (
          <PillButton
            label={t('common.retry')}
            onPress={() => setError(null)}
          />
        ) : (
          <PillButton
            label={t('common.cancel')}
            variant="outlined"
            onPress={close}
          />
        )
      }
    >
      {hasFailed ? (
        <Callout tone="error" message={describeError(error)} />
      ) : (
        <>
          <AppText color="secondaryText">{t('common.working')}</AppText>
          <Meter label={title} fraction={fraction} />
        </>
      )}
    </Sheet>
  );
}

/** Runs `task` behind a progress bar, with a retry on failure. Resolves to null on cancel. */
export function runWithProgress<Result>(
  title: string,
  task: (controls: TaskControls) => Promise<Result>,
): Promise<Result | null> {
  return promptWithSheet<Result>(onAnswer => (
    <ProgressSheet title={title} task={task} onDone={onAnswer} />
  ));
}
