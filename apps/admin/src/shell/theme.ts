import { createTheme, darken, lighten, luminance, type MantineColorsTuple } from '@mantine/core';

/** The store's colour, darkened until white text on it, and it on the page, can be read. */
function readable(colour: string): string {
  return luminance(colour) > 0.14 ? readable(darken(colour, 0.05)) : colour;
}

export function themeOf(colour = '#C2410C') {
  const main = readable(colour);
  const tint = (amount: number) => lighten(main, amount);
  const store: MantineColorsTuple = [
    tint(0.94),
    tint(0.86),
    tint(0.74),
    tint(0.62),
    tint(0.5),
    tint(0.2),
    main,
    darken(main, 0.12),
    darken(main, 0.24),
    darken(main, 0.36),
  ];
  return createTheme({
    colors: { store },
    primaryColor: 'store',
    primaryShade: 6,
    defaultRadius: 'md',
    respectReducedMotion: true,
  });
}
