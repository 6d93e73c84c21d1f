import { argbFromHex, Hct, hexFromArgb } from '@material/material-color-utilities';
import { configureFonts, useTheme } from 'react-native-paper';

export const defaultColour = '#C2410C';
export const displayFont = 'BarlowSemiCondensed_700Bold';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { sm: 6, md: 10, lg: 16 };
export const minTarget = 48;
export const maxContentWidth = 760;

const display = (fontSize: number, lineHeight: number) =>
  ({ fontFamily: displayFont, fontWeight: 'normal', fontSize, lineHeight, letterSpacing: 0 }) as const;

export const fonts = configureFonts({
  config: {
    displaySmall: display(36, 42),
    headlineLarge: display(32, 38),
    headlineMedium: display(28, 34),
    headlineSmall: display(24, 30),
    titleLarge: display(21, 26),
    titleMedium: { fontWeight: '600', letterSpacing: 0, lineHeight: 22 },
    titleSmall: { fontWeight: '600', letterSpacing: 0 },
    labelLarge: { fontWeight: '600', fontSize: 15, letterSpacing: 0 },
    labelMedium: { fontWeight: '600', fontSize: 13, lineHeight: 18, letterSpacing: 0 },
    labelSmall: { fontWeight: '600', letterSpacing: 0 },
    bodyLarge: { letterSpacing: 0, lineHeight: 22 },
    bodyMedium: { fontSize: 15, letterSpacing: 0 },
    bodySmall: { fontSize: 13, lineHeight: 18, letterSpacing: 0 },
  },
});

/** Every colour is a fixed tone of some hue, so contrast holds whatever colour a store picks. */
export function themeFor(colour: string, dark: boolean) {
  const seed = Hct.fromInt(argbFromHex(colour));
  const palette = (hue: number, chroma: number) => (inLight: number, inDark: number) =>
    hexFromArgb(Hct.from(hue, chroma, dark ? inDark : inLight).toInt());
  const brand = palette(seed.hue, seed.chroma);
  // Pale tones of an orange read as pink, like an error, unless the hue leans a little further from red.
  const tint = palette(seed.hue + 15, Math.min(seed.chroma, 24));
  const neutral = palette(100, 2);
  const [green, amber, red] = [palette(150, 48), palette(75, 60), palette(22, 75)];
  const surface = neutral(100, 11);
  // Importing Paper's own MD3 themes to extend them would bundle all of Paper.
  return {
    version: 3,
    isV3: true,
    dark,
    roundness: 2,
    animation: { scale: 1 },
    fonts,
    colors: {
      primary: brand(43, 72),
      onPrimary: brand(100, 10),
      primaryContainer: tint(92, 22),
      onPrimaryContainer: brand(25, 90),
      secondary: neutral(25, 85),
      onSecondary: neutral(100, 10),
      secondaryContainer: tint(92, 22),
      onSecondaryContainer: brand(25, 90),
      tertiary: neutral(25, 85),
      onTertiary: neutral(100, 10),
      tertiaryContainer: neutral(92, 22),
      onTertiaryContainer: neutral(10, 92),
      background: neutral(96, 6),
      onBackground: neutral(10, 93),
      surface,
      onSurface: neutral(10, 93),
      surfaceVariant: neutral(93, 18),
      onSurfaceVariant: neutral(36, 76),
      surfaceDisabled: neutral(90, 20),
      onSurfaceDisabled: neutral(52, 55),
      outline: neutral(55, 52),
      outlineVariant: neutral(89, 22),
      inverseSurface: neutral(18, 90),
      inverseOnSurface: neutral(96, 12),
      inversePrimary: brand(80, 35),
      error: red(40, 78),
      onError: red(100, 15),
      errorContainer: palette(22, 28)(95, 18),
      onErrorContainer: red(22, 90),
      success: green(38, 78),
      successContainer: palette(150, 14)(95, 18),
      warning: amber(40, 80),
      warningContainer: palette(85, 20)(95, 19),
      /** The band at the top of Home. */
      masthead: brand(43, 22),
      onMasthead: brand(100, 96),
      /** Behind pictures, which are drawn and photographed for a light ground. */
      picture: neutral(96, 90),
      shadow: '#000',
      scrim: '#000',
      backdrop: 'rgba(0, 0, 0, 0.55)',
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  } as const;
}

export type Colors = ReturnType<typeof themeFor>['colors'];

export function useColors(): Colors {
  return useTheme<ReturnType<typeof themeFor>>().colors;
}
