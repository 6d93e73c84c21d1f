import { argbFromHex, Contrast, lstarFromArgb } from '@material/material-color-utilities';
import fc from 'fast-check';
import { themeFor } from './theme';

const textOnGround = [
  ['onPrimary', 'primary'],
  ['onMasthead', 'masthead'],
  ['onPrimaryContainer', 'primaryContainer'],
  ['inversePrimary', 'inverseSurface'],
  ...['onSurface', 'onSurfaceVariant', 'primary', 'success', 'warning', 'error'].flatMap((text) =>
    [
      'surface',
      'background',
      'surfaceVariant',
      'primaryContainer',
      'successContainer',
      'warningContainer',
      'errorContainer',
    ].map((ground) => [text, ground]),
  ),
];

test("text keeps AA contrast whatever the store's colour, in light and dark", () => {
  const colour = fc.nat(0xffffff).map((rgb) => `#${rgb.toString(16).padStart(6, '0')}`);
  const property = fc.property(colour, fc.boolean(), (hex, dark) => {
    const { colors } = themeFor(hex, dark);
    const tone = (role) => lstarFromArgb(argbFromHex(colors[role]));
    expect(
      textOnGround.filter(([text, ground]) => Contrast.ratioOfTones(tone(text), tone(ground)) < 4.5),
    ).toEqual([]);
  });
  fc.assert(property, {
    seed: 1,
    examples: [
      ['#ffff00', false],
      ['#000000', true],
      ['#ffffff', false],
    ],
  });
});
