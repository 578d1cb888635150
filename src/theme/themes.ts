import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme, useTheme } from 'react-native-paper';
import { darkPalette, lightPalette, type Palette } from './palette';

export interface AppTheme extends MD3Theme {
  palette: Palette;
  navigation: NavigationTheme;
}

function paperColors(base: MD3Theme, palette: Palette): MD3Theme['colors'] {
  const { primary, negative } = palette.tones;
  return {
    ...base.colors,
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

function themeOf(base: MD3Theme, palette: Palette): AppTheme {
  return {
    ...base,
    palette,
    colors: paperColors(base, palette),
    navigation: { ...DefaultTheme, dark: base.dark, colors: navigationColors(palette) },
  };
}

export const lightTheme = themeOf(MD3LightTheme, lightPalette);
export const darkTheme = themeOf(MD3DarkTheme, darkPalette);

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}
