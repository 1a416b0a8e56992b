import { zodResolver } from '@hookform/resolvers/zod';
import { describeIssue } from '@kitwarden/contract/validation';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { describeError, describeProblem } from '../api/error-text';
import { RequestError } from '../api/request-error';
import { logUnexpectedError } from '../store/toasts';
import { useAsyncHandler } from './use-async-handler';

export interface ValidatedForm<
  Input extends FieldValues,
  Output,
> extends UseFormReturn<Input, unknown, Output> {
  submit(): void;
}

/**
 * A form that validates with a contract schema. If `onValid` throws, the values
 * stay, and the error is shown at the field that it names or else as `root`.
 */
export function useValidatedForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<Input>,
  onValid: (values: Output) => Promise<void>,
): ValidatedForm<Input, Output> {
  const form = useForm<Input, unknown, Output>({
    defaultValues: defaultValues as DefaultValues<Input>,
    resolver: zodResolver(schema, {
      error: issue => describeProblem(describeIssue(issue)),
    }),
  });

  async function submitValues(values: Output): Promise<void> {
    try {
      await onValid(values);
    } catch (error) {
      logUnexpectedError(error);
      const field =
        error instanceof RequestError ? error.problem.field : undefined;
      const name =
        field && field in defaultValues ? (field as FieldPath<Input>) : 'root';
      form.setError(name, { message: describeError(error) });
    }
  }

  const [submit] = useAsyncHandler(form.handleSubmit(submitValues));
  return { ...form, submit };
}
