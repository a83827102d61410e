import {MD3DarkTheme, MD3LightTheme, type MD3Theme} from 'react-native-paper';
import {palettes} from './theme';
import {typeAt, type Variant} from './typography';

/** Dresses Paper's components in our tokens. */
export function paperThemeFor(
  scheme: keyof typeof palettes,
  scale: number,
): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const colors = palettes[scheme];
  const font = (variant: Variant): MD3Theme['fonts']['bodyLarge'] => ({
    ...typeAt(variant, scale),
    fontWeight: '400',
    letterSpacing: 0,
  });
  return {
    ...base,
    fonts: {...base.fonts, bodyLarge: font('body')},
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.card,
      surfaceVariant: colors.tintBorder,
      onSurface: colors.title,
      onSurfaceVariant: colors.muted,
      outline: colors.muted,
      error: colors.error,
      backdrop: colors.backdrop,
      inverseSurface: colors.title,
    },
  };
}
