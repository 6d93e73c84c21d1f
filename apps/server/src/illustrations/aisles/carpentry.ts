import {
  type Aisle,
  black,
  blue,
  box,
  brass,
  chrome,
  disc,
  iron,
  line,
  orange,
  oval,
  red,
  shade,
  shape,
  shine,
  steel,
  times,
  turned,
  walnut,
  white,
  wood,
  yellow,
} from '../shapes';

export const carpentry: Aisle = {
  background: '#FFEFE2',
  halo: '#FFDCC2',
  drawings: {
    'hand-saw': {
      words: 'serrucho serrote',
      parts: [
        turned(
          -28,
          shape(`M66 36L9 47v11${times(11, () => 'l3 4.5 2.2-4')}z`, steel),
          shine('M16 50l40-8'),
          line('M69 39h13q5 10 5 23H73z', walnut, 8),
          shape('M60 35h12l3 31H63q3-14-3-31z', walnut),
          disc(67, 44, 1.8, brass),
          disc(69, 57, 1.8, brass),
        ),
      ],
    },
    hacksaw: {
      words: 'segueta arco',
      parts: [
        turned(
          -20,
          box(15, 59, 56, 5, yellow, 0),
          shape(`M18 64${times(12, () => 'l2 2.5 2-2.5')}z`, iron),
          line('M16 62V44q0-8 8-8h46v26', blue, 5),
          line('M71 37q14 2 15 26H72z', black, 7),
          disc(16, 61, 1.6, chrome),
        ),
      ],
    },
    'tape-measure': {
      words: 'flexometro medicion cinta_metrica calibrador vernier',
      parts: [
        box(52, 62, 35, 10, yellow, 0),
        line('M68 63v4M73 63v2M78 63v4M83 63v2', black, 1.2),
        box(85, 61, 3.5, 15, iron, 1),
        shape('M15 51a25 25 0 0 1 50 0v23H38q-23 0-23-23z', black),
        disc(40, 51, 19, orange),
        disc(40, 51, 10, white),
        disc(40, 51, 3.5, iron),
        line('M56 30l6 7', red, 6),
        shine('M27 45q3-7 10-8'),
      ],
    },
    level: {
      words: 'nivel plomada',
      parts: [
        turned(
          -30,
          box(10, 39, 80, 22, yellow, 2),
          shade('M10 56h80v5H10z'),
          box(8, 38, 6, 24, black, 2),
          box(86, 38, 6, 24, black, 2),
          box(38, 43, 24, 11, black, 5),
          box(40, 45, 20, 7, '#8FE04A', 3.5),
          oval(50, 48, 3.5, 2, white),
          disc(25, 49, 6, black),
          disc(75, 49, 6, black),
          line('M25 46v6M73 51l4-4', '#8FE04A', 3.5),
        ),
      ],
    },
    square: {
      words: 'escuadra regla',
      parts: [
        box(24, 62, 59, 15, steel, 1),
        line(
          times(8, (n) => `M${42 + n * 5} 63v${n % 2 ? 3 : 6}`),
          black,
          1.2,
        ),
        box(21, 20, 16, 57, walnut, 2),
        box(34, 20, 3, 57, brass, 0),
        disc(28, 69, 2, brass),
        disc(28, 60, 2, brass),
        shine('M25 26v24'),
      ],
    },
    cutter: {
      words: 'cutter navaja cuchilla cuchillo exacto cortador raspador',
      parts: [
        turned(
          45,
          shape('M44 8l12 10v18H44z', steel),
          line('M45 19l10 8', iron, 1),
          box(42, 30, 16, 10, iron),
          box(40, 37, 20, 54, yellow, 6),
          box(47, 40, 6, 42, black, 3),
          box(45, 52, 10, 13, red, 3),
          shade('M56 38q4 1 4 5v42q0 5-4 6z'),
        ),
      ],
    },
    chisel: {
      words: 'cincel punzon formon',
      parts: [
        turned(
          42,
          shape('M43 9h14v29l-4 9v8h-6v-8l-4-9z', steel),
          box(43, 9, 14, 8, chrome, 0),
          box(44, 51, 12, 7, brass),
          shape('M44 58h12q5 15 2 28H42q-3-13 2-28z', wood),
          box(42, 85, 16, 6, iron, 3),
          shine('M46 64v15'),
        ),
      ],
    },
    file: {
      words: 'lima escofina',
      parts: [
        turned(
          42,
          shape('M45 7h10l2 45-5 6v5h-4v-5l-5-6z', iron),
          line(
            times(9, (n) => `M46 ${14 + n * 4.5}l8-3`),
            chrome,
            1,
          ),
          box(43, 61, 14, 32, orange, 6),
          box(43, 60, 14, 7, black, 2),
          disc(50, 86, 2, black),
        ),
      ],
    },
  },
};
