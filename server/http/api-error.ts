import {
  type ErrorBody,
  type ErrorCode,
  ERRORS,
  type Problem,
} from '@kitwarden/contract/errors';
import { describeIssue } from '@kitwarden/contract/validation';
import type { z } from 'zod';

/** A refusal that the client is told about. */
export class ApiError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(code: ErrorCode, { field, values }: Omit<Problem, 'code'> = {}) {
    const [status, template] = ERRORS[code];
    super(
      template.replace(/{{(\w+)}}/g, (_match, name: string) =>
        String(values?.[name]),
      ),
    );
    this.status = status;
    this.body = { code, message: this.message, field, values };
  }
}

/** Throws an `ApiError` that names the first invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues as [z.core.$ZodIssue];
  const { code, values } = describeIssue(issue);
  throw new ApiError(code, { field: issue.path.join('.') || 'body', values });
}

/** Another user's record is reported exactly like a missing one. */
export function requireFound<Value>(value: Value | null | undefined): Value {
  if (value === undefined || value === null) {
    throw new ApiError('notFound');
  }
  return value;
}

export function assertBelowLimit(count: number, max: number): void {
  if (count >= max) {
    throw new ApiError('limitReached', { values: { max } });
  }
}
