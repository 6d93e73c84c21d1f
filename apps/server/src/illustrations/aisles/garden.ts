import {
  type Aisle,
  black,
  blue,
  box,
  brass,
  bronze,
  chrome,
  copper,
  disc,
  green,
  iron,
  line,
  orange,
  red,
  ring,
  shade,
  shape,
  shine,
  steel,
  times,
  turned,
  white,
  wood,
  yellow,
} from '../shapes';

export const garden: Aisle = {
  background: '#E9F6E4',
  halo: '#CBE8C0',
  drawings: {
    shovel: {
      words: 'pala cavador barreta',
      parts: [
        turned(
          35,
          box(47, 22, 6, 40, wood),
          line('M41 9h18q0 13-9 15-9-2-9-15z', orange, 4),
          shape('M35 60h30v14q-2 13-15 20-13-7-15-20z', iron),
          shade('M50 60h15v14q-2 13-15 20z'),
          shape('M46 52h8v15l-4 8-4-8z', black),
        ),
      ],
    },
    rake: {
      words: 'rastrillo bieldo escoba_para_jardin escoba_metalica',
      parts: [
        turned(
          35,
          box(47.5, 6, 5, 62, wood, 2.5),
          line('M50 62L34 73M50 62l16 11M28 73h44', green, 4),
          line(
            times(7, (n) => `M${29 + n * 7} 74v11`),
            green,
            3,
          ),
        ),
      ],
    },
    scissors: {
      words: 'tijera cizalla',
      parts: [
        turned(
          30,
          shape('M55 52Q52 24 37 11q-2 24 8 41z', iron),
          shape('M45 52q3-28 18-41 2 24-8 41z', steel),
          line('M46 53q-10 14-8 32M54 53q10 14 8 32', orange, 8),
          disc(50, 47, 4, black),
        ),
      ],
    },
    machete: {
      words: 'machete',
      parts: [
        turned(
          42,
          shape('M56 66V6Q36 16 41 36l4 30z', iron),
          shape('M56 6Q36 16 41 36l4 30h3l-3-31q-2-17 11-29z', chrome),
          shape('M44 65h13v27H41q5-10 3-27z', orange),
          line('M51 72h.1M51 79h.1M51 86h.1', white, 2.5),
        ),
      ],
    },
    hose: {
      words: 'manguera',
      parts: [
        ring(46, 54, 26, green, 5.5),
        ring(46, 54, 19.5, '#25793B', 5.5),
        ring(46, 54, 13, green, 5.5),
        line('M46 28h20', green, 5.5),
        box(64, 23, 8, 10, brass),
        shape('M72 23l14 3v4l-14 3z', orange),
        shine('M24 43q4-9 13-13', 1.5),
      ],
    },
    sprinkler: {
      words: 'aspersor riego pistola_para_riego pistola_de_riego',
      parts: [
        line('M44 44Q32 22 17 38M56 44q12-22 27-6M47 40q-4-18-14-20M53 40q4-18 14-20', blue, 2.5),
        box(46, 50, 8, 20, brass),
        box(37, 47, 26, 7, orange, 3),
        shape('M26 78q4-13 24-13t24 13z', green),
        box(71, 71, 12, 6, black),
      ],
    },
    sprayer: {
      words: 'fumigador',
      parts: [
        line('M42 32V19M34 18h16', black, 4),
        box(34, 29, 16, 8, green),
        box(25, 36, 34, 46, white, 9),
        box(25, 56, 34, 16, green, 0),
        line('M59 46q12 0 10 24q2 8 6-2', black, 2.5),
        line('M75 68l3-42 6-4', brass, 3),
      ],
    },
    mower: {
      words: 'podadora desbrozadora cortasetos',
      parts: [
        line('M36 58L23 26h-8', black, 3.5),
        box(44, 40, 23, 15, black, 4),
        box(48, 36, 15, 5, iron),
        shape('M27 54h42q14 2 14 15H27z', red),
        times(2, (n) => disc(35 + n * 37, 70, 8.5, black) + disc(35 + n * 37, 70, 3.5, chrome)),
      ],
    },
    chainsaw: {
      words: 'motosierra',
      parts: [
        turned(
          -20,
          box(44, 46, 46, 15, black, 7.5),
          box(44, 49, 43, 9, steel, 4.5),
          line('M24 42h-8l-4 18h14M32 42V30h14v12', black, 4.5),
          box(22, 40, 30, 25, orange, 6),
          disc(36, 53, 7, black),
        ),
      ],
    },
    plant: {
      words: 'jardin jardineria fertilizante maceta_de_plastico tierra',
      parts: [
        line('M50 58V34', '#25793B', 3),
        shape('M50 48Q26 50 24 26q24-2 26 22z', green),
        shape('M50 40q0-24 26-23 0 24-26 23z', '#5DBB5A'),
        shape('M35 62h30l-4 21H39z', copper),
        box(32, 56, 36, 8, '#B55E2D', 2),
      ],
    },
    broom: {
      words: 'escoba trapeador jalador limpieza recogedor',
      parts: [
        turned(
          25,
          box(47.5, 7, 5, 54, wood, 2.5),
          shape('M35 65h30l6 22H29z', yellow),
          line('M40 72l-3 14M47 72l-1 14M53 72l1 14M60 72l3 14', bronze, 1.2),
          shape('M33 68q1-11 17-11t17 11z', red),
        ),
      ],
    },
  },
};
