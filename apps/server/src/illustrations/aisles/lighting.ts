import {
  type Aisle,
  black,
  blue,
  box,
  brass,
  disc,
  finish,
  iron,
  line,
  orange,
  red,
  shape,
  shine,
  sky,
  steel,
  times,
  turned,
  white,
  yellow,
} from '../shapes';

export const lighting: Aisle = {
  background: '#FFF8DE',
  halo: '#FFEAA6',
  drawings: {
    bulb: {
      words: 'foco iluminacion portalampara socket',
      parts: [
        line('M50 10v5M24 20l4 4M76 20l-4 4M16 42h5M79 42h5', orange, 3),
        disc(50, 42, 21, yellow),
        shape('M33 54h34q-7 8-8 15H41q-1-7-8-15z', white),
        box(42, 68, 16, 14, steel, 3),
        line('M42 73h16M42 78h16', iron, 1.6),
        box(46, 82, 8, 4, black, 2),
        shine('M36 40q1-10 10-12', 3.5),
      ],
    },
    lamp: {
      words: 'lampara luminario luminaria plafon arbotante',
      usualFinish: black,
      parts: [
        shape('M28 58h44l10 23H18z', '#FFFBEA'),
        line('M50 14v16', black, 2.5),
        box(44, 27, 12, 10, brass, 2),
        disc(50, 59, 9, yellow),
        shape('M22 59q3-25 28-25t28 25z', finish),
        shine('M31 52q3-9 12-12'),
      ],
    },
    'tube-light': {
      words: 'tubo_led tubo_fluorescente tira_led tira',
      parts: [
        turned(
          -38,
          line('M9 47h82M9 53h82', brass, 1.8),
          box(14, 42, 72, 16, white, 3),
          box(13, 42, 9, 16, iron, 2),
          box(78, 42, 9, 16, iron, 2),
          line('M50 34v-8M34 34l-3-7M66 34l3-7M50 66v8M34 66l-3 7M66 66l3 7', orange, 3),
        ),
      ],
    },
    floodlight: {
      words: 'reflector',
      parts: [
        line('M19 48v28h62V48', iron, 4),
        box(22, 24, 56, 44, black, 4),
        box(27, 29, 46, 34, white, 2),
        times(12, (n) => box(32 + (n % 4) * 10, 34 + Math.floor(n / 4) * 9, 6, 6, yellow)),
      ],
    },
    torch: {
      words: 'linterna',
      parts: [
        turned(
          -35,
          shape('M68 38l17-6q6 18 0 36l-17-6z', '#FFFBEA'),
          box(14, 42, 40, 16, blue, 4),
          shape('M50 42l12-7h6v30h-6l-12-7z', black),
          box(67, 35, 4, 30, yellow, 2),
          box(36, 39, 9, 4, red),
          line('M21 46v8M26 46v8', sky, 1.6),
        ),
      ],
    },
  },
};
