import type { ReactElement } from 'react';
import { type FieldValues, useFormState } from 'react-hook-form';
import type { ValidatedForm } from '../../hooks/use-validated-form';
import { Callout } from '../common/callout';
import { PillButton, type PillButtonProps } from '../common/pill-button';

export interface SubmitButtonProps<
  Input extends FieldValues,
  Output,
> extends Pick<PillButtonProps, 'label' | 'icon' | 'variant' | 'disabled'> {
  form: ValidatedForm<Input, Output>;
}

/** Also shows an error that belongs to no field, such as being offline. */
export function SubmitButton<Input extends FieldValues, Output>({
  form,
  ...buttonProps
}: SubmitButtonProps<Input, Output>): ReactElement {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const message = errors.root?.message;
  return (
    <>
      {message !== undefined && <Callout tone="error" message={message} />}
      <PillButton
        {...buttonProps}
        isBusy={isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
