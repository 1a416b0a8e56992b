import type { ReactElement, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { SubmitButton, type SubmitButtonProps } from '../forms/submit-button';
import { confirmDiscard } from './confirm-sheet';
import { Sheet } from './sheet';
import { useSheet } from './sheet-context';

interface FormSheetProps<Input extends FieldValues, Output> extends Pick<
  SubmitButtonProps<Input, Output>,
  'form' | 'variant'
> {
  title: string;
  submitLabel: string;
  children: ReactNode;
}

/** A sheet with a submit button, which asks before it discards what was typed. */
export function FormSheet<Input extends FieldValues, Output>({
  title,
  form,
  submitLabel,
  variant,
  children,
}: FormSheetProps<Input, Output>): ReactElement {
  const { close } = useSheet();
  const { isDirty } = form.formState;

  async function dismissForm(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      close();
    }
  }

  return (
    <Sheet
      title={title}
      onDismiss={dismissForm}
      footer={
        <SubmitButton form={form} label={submitLabel} variant={variant} />
      }
    >
      {children}
    </Sheet>
  );
}
