import { i18n } from '../i18n/i18n';
import { RequestError, type RequestProblem } from './request-error';

export function describeProblem({ code, values }: RequestProblem): string {
  return i18n.t(`errors.${code}`, { replace: values });
}

/** A sentence for the user, in their language, for anything that was thrown. */
export function describeError(error: unknown): string {
  return error instanceof RequestError
    ? describeProblem(error.problem)
    : i18n.t('errors.unexpected');
}
