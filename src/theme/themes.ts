import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { DefaultTheme as PaperTheme, type MD3Theme, useTheme } from 'react-native-paper';
import { darkPalette, lightPalette, type Palette } from './palette';

interface AppTheme extends MD3Theme {
  palette: Palette;
  navigation: NavigationTheme;
}

function paperColors(palette: Palette): MD3Theme['colors'] {
  const { primary, negative } = palette.tones;
  return {
    ...PaperTheme.colors,
    primary: primary.text,
    onPrimary: palette.onTone,
    primaryContainer: primary.tint,
    onPrimaryContainer: primary.text,
    error: negative.text,
    onError: palette.onTone,
    background: palette.page,
    onBackground: palette.text,
    surface: palette.card,
    onSurface: palette.text,
    surfaceVariant: palette.divider,
    onSurfaceVariant: palette.muted,
    outline: palette.outline,
    outlineVariant: palette.divider,
    backdrop: palette.scrim,
  };
}

function navigationColors(palette: Palette): NavigationTheme['colors'] {
  return {
    primary: palette.tones.primary.text,
    background: palette.page,
    card: palette.card,
    text: palette.text,
    border: palette.divider,
    notification: palette.counter,
  };
}

// Both start from the default theme, since importing Paper's dark one loads all of Paper.
function themeOf(palette: Palette): AppTheme {
  const dark = palette === darkPalette;
  return {
    ...PaperTheme,
    dark,
    palette,
    colors: paperColors(palette),
    navigation: { ...DefaultTheme, dark, colors: navigationColors(palette) },
  };
}

export const lightTheme = themeOf(lightPalette);
export const darkTheme = themeOf(darkPalette);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
