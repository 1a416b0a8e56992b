import Toast from 'react-native-toast-message';
import { describeError } from '../api/error-text';
import { RequestError } from '../api/request-error';

const VISIBILITY_MS = { success: 2500, error: 6000 };

export function showToast(
  message: string,
  type: 'success' | 'error' = 'success',
): void {
  Toast.show({ type, text1: message, visibilityTime: VISIBILITY_MS[type] });
}

/** A `RequestError` is an expected outcome. Anything else is a defect or a device fault. */
export function logUnexpectedError(error: unknown): void {
  if (!(error instanceof RequestError)) {
    console.error(error);
  }
}

export function showErrorToast(error: unknown): void {
  logUnexpectedError(error);
  showToast(describeError(error), 'error');
}
