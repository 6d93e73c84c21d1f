import {
  type Aisle,
  black,
  blue,
  box,
  brass,
  chrome,
  disc,
  finish,
  iron,
  line,
  red,
  shade,
  shape,
  shine,
  steel,
  tube,
  white,
} from '../shapes';

export const bathroom: Aisle = {
  background: '#E0F5F3',
  halo: '#B4E3DF',
  drawings: {
    tap: {
      words:
        'mezcladora monomando grifo griferia llave_empotrar llave_de_empotrar llave_mezcladora llave_para_lavabo llave_para_fregadero llave_individual',
      usualFinish: steel,
      parts: [
        tube('M44 72V36a14 14 0 0 1 28 0v6', finish, 8),
        box(66, 40, 12, 5, iron),
        box(22, 60, 10, 13, finish, 3),
        box(56, 60, 10, 13, finish, 3),
        line('M21 58h12', red, 4.5),
        line('M55 58h12', blue, 4.5),
        box(17, 71, 54, 8, finish, 4),
        shade('M17 76h54q-1 3-4 3H21q-3 0-4-3z'),
        shine('M43 62V36q1-12 12-14'),
        shape('M74 49q6 8 3 10-3 3-6 0-3-2 3-10z', blue),
      ],
    },
    shower: {
      words: 'regadera bano ducha brazo',
      usualFinish: steel,
      parts: [
        line('M20 26h24q10 0 10 12', finish, 6),
        box(16, 17, 6, 18, iron, 2),
        shape('M32 51q2-15 22-15t22 15z', finish),
        box(30, 50, 48, 5, iron, 2.5),
        line('M38 61l-2 7M49 61l-1 9M59 61l1 9M70 61l2 7M34 75l-1 4M47 77v6M61 77v6M74 75l1 4', blue, 2.6),
        shine('M40 46q3-5 9-6'),
      ],
    },
    toilet: {
      words: 'sanitario wc inodoro asiento taza herraje',
      parts: [
        box(23, 22, 21, 34, white, 3),
        box(21, 18, 25, 6, chrome, 2),
        line('M28 31h6', iron, 2.5),
        shape('M23 53h57q-1 15-19 19l3 10H33l3-14q-13-4-13-15z', white),
        shade('M44 70q9 3 17 2l3 10H44z'),
        box(42, 48, 40, 6, steel, 3),
      ],
    },
    sink: {
      words: 'lavabo tarja fregadero',
      parts: [
        line('M50 42V26q0-6 6-6t7 7', iron, 4.5),
        line('M38 41v-5M62 41v-5', iron, 5),
        shape('M43 60h14l3 23H40z', chrome),
        shape('M20 44h60q-2 21-30 21T20 44z', white),
        box(17, 41, 66, 6, chrome, 3),
      ],
    },
    drain: {
      words: 'coladera resumidero contracanasta canastilla',
      usualFinish: steel,
      parts: [
        box(22, 22, 56, 56, finish, 6),
        disc(50, 50, 22, chrome),
        line('M42 36h16M35 43h30M33 50h34M35 57h30M42 64h16', black, 3),
        line('M28 28h.1M72 28h.1M28 72h.1M72 72h.1', iron, 3.5),
      ],
    },
    'towel-rail': {
      words: 'toallero portarrollo jabonera portavaso accesorio_para_bano barra_de_seguridad',
      usualFinish: steel,
      parts: [
        line('M20 31h60', finish, 4),
        disc(20, 31, 6, finish),
        disc(80, 31, 6, finish),
        box(37, 28, 32, 42, '#17539A', 3),
        box(31, 27, 33, 52, blue, 3),
        tube('M31 66h33M31 71h33', white, 2),
      ],
    },
    'supply-hose': {
      words:
        'manguera_flexible manguera_para_lavabo manguera_para_wc manguera_para_fregadero manguera_para_gas manguera_para_boiler manguera_para_calentador conector_flexible',
      parts: [
        line('M28 34v26a11 11 0 0 0 22 0V40a11 11 0 0 1 22 0v26', iron, 7),
        shine('M28 34v26a11 11 0 0 0 22 0V40a11 11 0 0 1 22 0v26', 2.5),
        box(23, 28, 10, 9, red),
        box(21, 19, 14, 10, brass),
        box(67, 63, 10, 9, blue),
        box(65, 71, 14, 10, brass),
      ],
    },
  },
};
