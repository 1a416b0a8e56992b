import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { SubmitButton, type SubmitButtonProps } from '../forms/submit-button';
import { confirmDiscard } from './confirm-sheet';
import { Sheet } from './sheet';
import { useSheet } from './sheet-context';

interface FormSheetProps<Input extends FieldValues, Output> extends Pick<
  SubmitButtonProps<Input, Output>,
  'form' | 'variant' | 'disabled'
> {
  title: string;
  submitLabel: string;
  /** Closing asks first even if nothing was typed. */
  hasUnsavedFile?: boolean;
  children: ReactNode;
}

/** A sheet with a submit button, which asks before it discards what was typed. */
export function FormSheet<Input extends FieldValues, Output>({
  title,
  form,
  submitLabel,
  variant,
  disabled,
  hasUnsavedFile,
  children,
}: FormSheetProps<Input, Output>): ReactElement {
  const { close } = useSheet();
  const { isDirty, isSubmitting } = form.formState;

  async function dismissForm(): Promise<void> {
    // A request in flight cannot be discarded, so the sheet waits for its outcome.
    if (isSubmitting) {
      return;
    }
    const hasUnsavedInput = isDirty || hasUnsavedFile;
    if (!hasUnsavedInput || (await confirmDiscard())) {
      close();
    }
  }

  return (
    <Sheet
      title={title}
      onDismiss={dismissForm}
      footer={
        <SubmitButton
          form={form}
          label={submitLabel}
          variant={variant}
          disabled={disabled}
        />
      }
    >
      {children}
    </Sheet>
  );
}
