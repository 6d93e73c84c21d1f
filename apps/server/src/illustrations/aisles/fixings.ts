import {
  type Aisle,
  black,
  box,
  brass,
  chrome,
  copper,
  disc,
  finish,
  green,
  iron,
  line,
  moved,
  orange,
  ring,
  shade,
  shape,
  shine,
  steel,
  times,
  turned,
  walnut,
  wood,
} from '../shapes';

export const fixings: Aisle = {
  background: '#DFE7EE',
  halo: '#F2F6F9',
  drawings: {
    screw: {
      words: 'pija tornilleria',
      usualFinish: brass,
      parts: [
        turned(
          40,
          shape('M44 24h12v50l-6 16-6-16z', finish),
          shape('M35 13h30v4l-9 10H44l-9-10z', finish),
          line(
            times(6, (n) => `M41 ${41 + n * 7}l18-5`),
            finish,
            3,
          ),
          shade('M52 13h13v4l-9 10v47l-6 16z'),
          shape('M46 13h8l-4 6z', black),
          shine('M47 29v42', 1.5),
        ),
      ],
    },
    bolt: {
      words: 'tornillo birlo',
      parts: [
        turned(
          40,
          box(42, 26, 16, 60, steel, 2),
          line(
            times(7, (n) => `M42 ${51 + n * 5}l16-2`),
            iron,
            1.8,
          ),
          box(33, 15, 34, 14, iron, 2),
          box(42, 15, 16, 14, steel, 0),
          box(31, 29, 38, 4, black, 2),
          shine('M46 37v8'),
        ),
      ],
    },
    anchor: {
      words: 'taquete ancla remache',
      parts: [
        turned(
          35,
          times(2, (n) =>
            moved(
              n * 24,
              n * -4,
              shape(
                'M31 24h14v14l3 8h-3l3 9h-3l3 9h-4l-3 20h-6l-3-20h-4l3-9h-3l3-9h-3l3-8z',
                n ? green : orange,
              ),
              box(28, 21, 20, 4, n ? green : orange),
              line('M38 50v33', black, 1.5),
              shine('M35 29v11'),
            ),
          ),
        ),
      ],
    },
    nut: {
      words: 'tuerca',
      parts: [
        shape('M19 53l15-27h32l15 27-15 27H34z', iron),
        shape('M19 47l15-27h32l15 27-15 27H34z', steel),
        ring(50, 47, 19, chrome, 2),
        disc(50, 47, 14, black),
        line('M41 44q9-7 18 0M41 51q9-7 18 0', iron, 1.8),
      ],
    },
    washer: {
      words: 'rondana arandela',
      parts: [
        ring(61, 40, 15, brass, 12),
        ring(42, 57, 17, iron, 15),
        ring(42, 55, 17, steel, 15),
        shine('M26 49q3-8 11-10', 2.5),
      ],
    },
    nail: {
      words: 'clavo grapa tachuela',
      parts: [
        times(3, (n) =>
          turned(
            12 + n * 6,
            moved(
              n * 19 - 19,
              0,
              shape('M47.5 22h5v52L50 84l-2.5-10z', n === 1 ? iron : steel),
              box(42, 18, 16, 4, black, 2),
              shade('M50 22h2.5v52L50 84z'),
            ),
          ),
        ),
      ],
    },
    hook: {
      words: 'gancho armella bandola tensor polipasto garrucha grillete malacate destorcedor',
      parts: [
        ring(52, 23, 8, iron, 5),
        line('M52 34v8q16 8 15 22-2 15-17 15T32 60', brass, 9),
        line('M49 43L35 57', iron, 2.5),
        shine('M34 67q4 10 14 11'),
      ],
    },
    'hose-clamp': {
      words: 'abrazadera cincho',
      parts: [
        ring(50, 55, 23, steel, 8),
        line('M26 55h3M29 43l3 2M29 67l3-2M38 76l2-3M50 80v-4M62 76l-2-3M71 67l-3-2M74 55h-3', black, 1.6),
        box(36, 22, 26, 14, iron, 3),
        box(61, 25, 6, 8, steel),
        box(66, 22, 8, 14, brass),
      ],
    },
    chain: {
      words: 'cadena',
      parts: [
        turned(
          45,
          times(3, (n) => line(`M42 ${17 + n * 28}a8 8 0 0 1 16 0v9a8 8 0 0 1-16 0z`, steel, 5)),
          line('M50 27v17M50 55v17', iron, 6),
        ),
      ],
    },
    rope: {
      words: 'cuerda soga mecate eslinga hilo rafia piola',
      usualFinish: wood,
      parts: [
        turned(
          35,
          line('M46 42C20 6 80 6 54 42M46 58C20 94 80 94 54 58M50 20v60', finish, 6),
          line('M41 40h18M41 47h18M41 54h18M41 61h18', walnut, 6),
          line('M60 61q12 2 12 16', finish, 5),
        ),
      ],
    },
    wire: {
      words: 'alambre',
      usualFinish: iron,
      parts: [
        times(4, (n) => ring(48 + (n % 2) * 3, 49 + (n % 3), 17 + n * 4, finish, 2.6)),
        line('M52 79q20 0 32-12', finish, 2.6),
        line('M18 50h15M66 50h15', copper, 4),
      ],
    },
  },
};
