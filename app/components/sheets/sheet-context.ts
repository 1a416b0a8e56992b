import { createContext, use } from 'react';

interface SheetControls {
  isOpen: boolean;
  close(): void;
  /** Unmounts the sheet once it has slid out. */
  remove(): void;
}

export const SheetContext = createContext<SheetControls | null>(null);

export function useSheet(): SheetControls {
  const controls = use(SheetContext);
  if (!controls) {
    throw new Error(
      'useSheet was called outside an element passed to openSheet',
    );
  }
  return controls;
}
