import type { z } from 'zod';
import type { ErrorCode, ErrorValues, Problem } from './errors';

type ZodIssue = z.core.$ZodIssue | z.core.$ZodRawIssue;

/** Options for `refine` or `addIssue` that tag the issue with an error code. */
export function withErrorCode(
  code: ErrorCode,
  values?: ErrorValues,
): { params: Problem } {
  return { params: { code, values } };
}

/** Maps a zod issue to the error code that both forms and the API report. */
export function describeIssue(issue: ZodIssue): Problem {
  switch (issue.code) {
    case 'custom':
      return (issue.params as Problem | undefined) ?? { code: 'invalidValue' };
    case 'too_small':
      return describeLowerBound(issue.origin, Number(issue.minimum));
    case 'too_big':
      return {
        code: issue.origin === 'string' ? 'tooLong' : 'tooMany',
        values: { max: Number(issue.maximum) },
      };
    case 'invalid_type':
      return {
        code: (issue.input ?? null) === null ? 'required' : 'invalidValue',
      };
    default:
      return { code: 'invalidValue' };
  }
}

function describeLowerBound(origin: string, min: number): Problem {
  if (origin !== 'string' && origin !== 'array') {
    return { code: 'invalidValue' };
  }
  return min === 1
    ? { code: 'required' }
    : { code: 'tooShort', values: { min } };
}
