import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  closeSheet,
  removeAllSheets,
  removeSheet,
  useSheetStore,
} from '../../store/sheet-store';
import { SheetContext } from './sheet-context';

/** Renders the open sheets above `children`. Only the top one takes touches and VoiceOver focus. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const sheets = useSheetStore(state => state.sheets);
  const topSheetId = sheets.filter(sheet => sheet.isOpen).at(-1)?.id;
  useEffect(() => removeAllSheets, []);

  return (
    <View style={styles.fill}>
      <View
        aria-hidden={topSheetId !== undefined}
        collapsable={false}
        style={styles.fill}
      >
        {children}
      </View>
      {sheets.map(({ id, isOpen, element }) => (
        <View
          key={id}
          aria-hidden={id !== topSheetId}
          collapsable={false}
          style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
        >
          <SheetContext
            value={{
              isOpen,
              close: () => closeSheet(id),
              remove: () => removeSheet(id),
            }}
          >
            {element}
          </SheetContext>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  closing: { pointerEvents: 'box-only' },
});
