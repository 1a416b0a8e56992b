import { useRef, useState } from 'react';
import { showErrorToast } from '../store/toasts';

export type AsyncHandler = () => unknown;

/** Ignores calls while `handler` is running, and shows a toast if it fails. */
export function useAsyncHandler(
  handler: AsyncHandler,
): [runHandler: () => void, isRunning: boolean] {
  const [isRunning, setIsRunning] = useState(false);
  // State alone would miss a second tap that arrives before the next render.
  const isRunningRef = useRef(false);

  async function runHandler(): Promise<void> {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      const result = handler();
      if (result instanceof Promise) {
        setIsRunning(true);
        await result;
      }
    } catch (error) {
      showErrorToast(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runHandler, isRunning];
}
