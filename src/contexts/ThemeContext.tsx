import {useMemo, useState, type PropsWithChildren, type ReactNode} from 'react';
import {
  StyleSheet,
  useColorScheme,
  useWindowDimensions,
  View,
} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {useReducedMotion} from 'react-native-reanimated';
import {TEXT_SCALE} from '../model/settings';
import {paperThemeFor} from '../utils/paperTheme';
import {COLUMN_WIDTH, palettes, type Palette} from '../utils/theme';
import {requiredContext} from './requiredContext';
import {useSettings} from './SettingsContext';

const LARGEST_SCALE = 2;
const CRAMPED_WIDTH = 250;

interface Theme {
  colors: Palette;
  isDark: boolean;
  /** The app's text size times the system's. */
  scale: number;
  /** The width that content has. */
  width: number;
  /** Large text on a narrow phone: ornaments give their room to the words. */
  isCramped: boolean;
  reducesMotion: boolean;
}

const [ThemeContext, useTheme] = requiredContext<Theme>('Theme');
export {useTheme};

export function ThemeProvider({children}: PropsWithChildren): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const reducesMotion = useReducedMotion();
  const window = useWindowDimensions();
  const wanted = useSettings().textScale * window.fontScale;
  const scale = Math.max(TEXT_SCALE.min, Math.min(wanted, LARGEST_SCALE));
  const [measured, setMeasured] = useState<number>();
  const width = Math.min(measured || window.width, COLUMN_WIDTH);

  const theme = useMemo(
    () => ({
      colors: palettes[scheme],
      isDark: scheme === 'dark',
      scale,
      width,
      isCramped: width / scale < CRAMPED_WIDTH,
      reducesMotion,
    }),
    [scheme, scale, width, reducesMotion],
  );
  const paperTheme = useMemo(
    () => ({
      ...paperThemeFor(scheme, scale),
      animation: {scale: reducesMotion ? 0 : 1},
    }),
    [scheme, scale, reducesMotion],
  );
  return (
    <ThemeContext value={theme}>
      <View
        style={styles.root}
        onLayout={({nativeEvent}) => setMeasured(nativeEvent.layout.width)}>
        <PaperProvider theme={paperTheme}>{children}</PaperProvider>
      </View>
    </ThemeContext>
  );
}

/** Makes a hook of a style sheet that depends on the palette. */
export function themed<T>(createSheet: (colors: Palette) => T): () => T {
  const sheets = new Map<Palette, T>();
  return function useStyles() {
    const {colors} = useTheme();
    const sheet = sheets.get(colors) ?? createSheet(colors);
    sheets.set(colors, sheet);
    return sheet;
  };
}

const styles = StyleSheet.create({root: {flex: 1}});
