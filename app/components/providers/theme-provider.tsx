import {
  type ComponentProps,
  type ReactElement,
  type ReactNode,
  useEffect,
  useMemo,
} from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useDevice, usePreference } from '../../store/app-context';
import { createPaperTheme } from '../../theme/library-themes';
import { PALETTES } from '../../theme/palette';
import { ColorSchemeContext } from '../../theme/theme-context';
import { type IconName, renderGlyph } from '../common/icon';

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({ name, size, color = PALETTES.light.text }) =>
    renderGlyph({ name: name as IconName, size, color }),
};

/** Follows the system's appearance until the user chooses one. */
export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [themeMode] = usePreference('themeMode');
  const { setThemeMode } = useDevice();
  useEffect(() => setThemeMode(themeMode), [setThemeMode, themeMode]);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = themeMode === 'system' ? systemScheme : themeMode;
  const paperTheme = useMemo(() => createPaperTheme(scheme), [scheme]);
  return (
    <ColorSchemeContext value={scheme}>
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        <StatusBar
          barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
        />
        <SafeAreaView
          edges={['left', 'right']}
          style={[styles.page, { backgroundColor: PALETTES[scheme].page }]}
        >
          {children}
        </SafeAreaView>
      </PaperProvider>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
