import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

export interface SheetEntry {
  id: number;
  element: ReactElement;
  /** False while the sheet slides out. */
  isOpen: boolean;
  onClose?: () => void;
}

/**
 * The stack of sheets, topmost last. They are rendered above the navigator, so a
 * half-filled one survives any change of layout beneath it.
 */
export const useSheetStore = create<{ sheets: SheetEntry[] }>(() => ({
  sheets: [],
}));

let nextSheetId = 0;

/** Returns the sheet's id. */
export function openSheet(element: ReactElement, onClose?: () => void): number {
  Keyboard.dismiss();
  const entry = { id: nextSheetId++, element, isOpen: true, onClose };
  useSheetStore.setState(({ sheets }) => ({ sheets: [...sheets, entry] }));
  return entry.id;
}

/** Opens a sheet that asks for one value. Resolves to null when it closes without one. */
export function promptWithSheet<Value>(
  renderSheet: (onAnswer: (value: Value) => void) => ReactElement,
): Promise<Value | null> {
  return new Promise(resolve => {
    function handleAnswer(value: Value): void {
      resolve(value);
      closeSheet(sheetId);
    }
    const sheetId = openSheet(renderSheet(handleAnswer), () => resolve(null));
  });
}

export function closeSheet(sheetId: number): void {
  Keyboard.dismiss();
  const { sheets } = useSheetStore.getState();
  useSheetStore.setState({
    sheets: sheets.map(sheet =>
      sheet.id === sheetId ? { ...sheet, isOpen: false } : sheet,
    ),
  });
  sheets.find(sheet => sheet.id === sheetId)?.onClose?.();
}

export function removeSheet(sheetId: number): void {
  useSheetStore.setState(({ sheets }) => ({
    sheets: sheets.filter(sheet => sheet.id !== sheetId),
  }));
}

export function removeAllSheets(): void {
  useSheetStore.setState({ sheets: [] });
}
