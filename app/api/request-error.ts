import {
  type ErrorCode,
  errorBodySchema,
  type ErrorValues,
} from '@kitwarden/contract/errors';

/** The server's codes, and those that only the device can report. */
export type RequestErrorCode =
  ErrorCode | 'offline' | 'localFileMissing' | 'changeRefused';

export interface RequestProblem {
  code: RequestErrorCode;
  field?: string;
  values?: ErrorValues;
}

export class RequestError extends Error {
  readonly problem: RequestProblem;
  /** The request was refused for its content, so repeating it cannot succeed. */
  readonly isPermanent: boolean;

  constructor(problem: RequestProblem, { isPermanent = false } = {}) {
    super(`Request failed with code "${problem.code}"`);
    this.problem = problem;
    this.isPermanent = isPermanent;
  }
}

export function createResponseError(
  status: number,
  body: unknown,
): RequestError {
  const { data: problem } = errorBodySchema.safeParse(body);
  if (problem) {
    return new RequestError(problem, {
      isPermanent: status < 500 && status !== 401 && status !== 429,
    });
  }
  // Without our error body the answer came from a proxy, which says nothing
  // about the request itself unless it refused its size.
  return status === 413
    ? new RequestError({ code: 'bodyTooLarge' }, { isPermanent: true })
    : new RequestError({ code: 'unavailable' });
}

export function hasErrorCode(error: unknown, code: RequestErrorCode): boolean {
  return error instanceof RequestError && error.problem.code === code;
}
