import {
  type Aisle,
  black,
  blue,
  box,
  chrome,
  cream,
  disc,
  finish,
  green,
  iron,
  line,
  orange,
  oval,
  red,
  ring,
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

export const paints: Aisle = {
  background: '#FBEBF2',
  halo: '#F5D0E1',
  drawings: {
    paint: {
      words: 'pintura esmalte barniz primario cubeta',
      usualFinish: blue,
      parts: [
        line('M25 44q-2-30 25-30t25 30', iron),
        shape('M27 33h46v42c0 10-46 10-46 0z', chrome),
        shape('M27 50q23 9 46 0v19q-23 9-46 0z', finish),
        shade('M64 38l9-5v42q-1 4-9 6z'),
        oval(50, 33, 24, 7.5, steel),
        oval(50, 33, 20, 5, finish),
        line('M39 36v10M45 37v4', finish, 6),
      ],
    },
    brush: {
      words: 'brocha pincel cepillo',
      usualFinish: blue,
      parts: [
        turned(
          215,
          shape('M35 52h30q0 7-10 10l1 24q-6 9-12 0l1-24q-10-3-10-10z', wood),
          shape('M33 14h34l-2 28H35z', walnut),
          shape('M33 13h34l-1 13q-4 6-8 0-4-3-8 2-4 4-8-2-4-2-8 1z', finish),
          box(34, 39, 32, 14, steel),
          line('M35 44h30M35 48h30', iron, 1),
          disc(50, 83, 2, walnut),
        ),
      ],
    },
    roller: {
      words: 'rodillo felpa charola',
      usualFinish: green,
      parts: [
        turned(
          -15,
          line('M70 28h9v18l-29 6v12', iron, 3.5),
          box(22, 18, 51, 21, finish, 6),
          shine('M29 24h36', 2.5),
          box(45, 61, 10, 27, orange, 4),
          box(44, 60, 12, 5, black, 2),
        ),
      ],
    },
    spray: {
      words: 'aerosol pistola atomizador espuma pintura_en_aerosol esmalte_en_aerosol',
      usualFinish: red,
      parts: [
        box(41, 16, 8, 9, black),
        shape('M31 36q2-13 14-13t14 13z', steel),
        box(30, 35, 30, 49, finish, 3),
        box(30, 50, 30, 19, white, 0),
        disc(44, 59.5, 5.5, finish),
        shade('M53 35h7v49h-7z'),
        line('M56 19h.1M64 15h.1M64 23h.1M72 12h.1M73 20h.1M72 28h.1', finish, 3.5),
      ],
    },
    bottle: {
      words: 'thinner aguarras solvente aceite grasa lubricante aflojatodo acido',
      parts: [
        box(34, 16, 14, 9, red, 2),
        line('M54 29h13q4 0 4 5v14', chrome, 6),
        shape('M35 25h12l27 24v29q0 5-5 5H31q-5 0-5-5V37z', white),
        box(31, 49, 36, 26, orange, 3),
        shape('M49 53q10 12 5 17-5 4-10 0-5-5 5-17z', white),
        shade('M69 45l5 4v29q0 5-5 5z'),
      ],
    },
    glue: {
      words:
        'pegamento adhesivo resanador cemento_para_pvc cemento_para_cpvc cemento_pvc cemento_cpvc cemento_de_contacto',
      parts: [
        shape('M48 12h4l3 16H45z', orange),
        box(41, 27, 18, 9, orange, 2),
        shape('M41 36h18q10 3 10 12v31q0 5-5 5H36q-5 0-5-5V48q0-9 10-12z', white),
        box(31, 51, 38, 24, blue, 0),
        shape('M50 54q9 11 4 16-4 3-8 0-5-5 4-16z', white),
        shade('M63 38q6 3 6 10v31q0 5-6 5z'),
      ],
    },
    sealant: {
      words: 'silicon sellador calafateadora',
      parts: [
        turned(
          40,
          shape('M49 6h2l4 26H45z', chrome),
          box(44, 29, 12, 6, iron),
          box(39, 34, 22, 56, white, 3),
          box(39, 45, 22, 34, blue, 0),
          disc(50, 60, 6, yellow),
          shade('M56 35h5v54h-5z'),
        ),
      ],
    },
    tape: {
      words: 'cinta masking',
      usualFinish: yellow,
      parts: [
        box(48, 67, 37, 11, finish, 0),
        shade('M58 67h27v11H50z'),
        ring(47, 50, 21, finish, 14),
        ring(47, 50, 14, '#C79A5B', 3.5),
        shine('M27 42q4-10 14-13', 2.5),
      ],
    },
    'thread-tape': {
      words: 'teflon cinta_de_teflon cinta_teflon cinta_selladora cinta_sella',
      parts: [
        shape('M47 70q20 0 37-12v12q-17 9-37 8z', white),
        disc(47, 50, 28, blue),
        ring(47, 50, 18, white, 9),
        disc(47, 50, 9, '#17539A'),
      ],
    },
    sandpaper: {
      words: 'lija fibra_abrasiva piedra afilador',
      parts: [
        turned(-14, box(25, 22, 46, 56, black, 2)),
        turned(
          8,
          shape('M29 23h46v42L61 79H29z', '#B5532E'),
          shape('M75 65H61v14z', cream),
          line(
            times(
              12,
              (n) => `M${36 + (n % 4) * 10 + (n % 3)} ${32 + Math.floor(n / 4) * 12 + (n % 2) * 4}h.1`,
            ),
            cream,
            1.8,
          ),
        ),
      ],
    },
  },
};
