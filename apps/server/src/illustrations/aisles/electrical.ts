import {
  type Aisle,
  black,
  blue,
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
  red,
  ring,
  shape,
  shine,
  steel,
  times,
  tube,
  turned,
  white,
  yellow,
} from '../shapes';

export const electrical: Aisle = {
  background: '#ECEDFC',
  halo: '#D2D5F7',
  drawings: {
    cable: {
      words: 'cable conductor cordon alambre_thw',
      usualFinish: red,
      parts: [
        line('M48 75h26', finish, 6),
        line('M77 75h9', copper, 3),
        ring(47, 48, 21, finish, 18),
        `<g opacity=".3">${ring(47, 48, 18, black, 1.2)}${ring(47, 48, 24, black, 1.2)}</g>`,
        shine('M23 38q5-12 16-15M30 41q3-7 10-10', 1.5),
        box(42, 17, 10, 20, yellow),
        box(42, 59, 10, 20, yellow),
      ],
    },
    conduit: {
      words: 'poliducto conduit canaleta condulet tubo_conduit',
      parts: [
        line('M74 30l11-6', red, 2.5),
        line('M74 32h12', black, 2.5),
        line('M74 34l11 6', green, 2.5),
        tube('M26 82V62q0-30 30-30h20', orange, 16),
        line(
          'M18 76h16M18 69h16M18 62h16M19 53l16 3M22 44l14 7M28 35l11 11M37 28l8 14M47 25l3 15M56 24v16M63 24v16M70 24v16',
          '#B54E08',
          1.8,
        ),
      ],
    },
    plug: {
      words:
        'clavija electrico cargador extension_electrica extension_reforzada extension_domestica extension_de_uso',
      usualFinish: orange,
      parts: [
        turned(
          25,
          line('M48 60v10q0 14 13 12t16-14', black, 5),
          box(38, 14, 5, 18, brass),
          box(53, 14, 5, 18, brass),
          shape('M32 32h32v12q0 10-10 15v7H42v-7q-10-5-10-15z', finish),
          box(29, 28, 38, 7, black, 2),
          shine('M38 40q0 8 4 11'),
        ),
      ],
    },
    'power-strip': {
      words: 'multicontacto supresor',
      parts: [
        turned(
          -30,
          line('M80 50q12 2 6 26', black, 3.5),
          box(13, 37, 69, 26, white, 5),
          times(
            3,
            (n) =>
              disc(25 + n * 16, 50, 7, chrome) +
              line(`M${22.5 + n * 16} 47v5M${27.5 + n * 16} 47v5`, black, 1.8),
          ),
          box(69, 44, 7, 12, red, 2),
        ),
      ],
    },
    socket: {
      words: 'contacto placa chalupa toma',
      usualFinish: white,
      parts: [
        box(28, 17, 44, 66, finish, 5),
        times(2, (n) =>
          moved(
            0,
            n * 26,
            box(37, 26, 26, 22, chrome, 7),
            line('M45 32v6M55 32v6', black, 2.6),
            disc(50, 43, 2.2, black),
          ),
        ),
      ],
    },
    switch: {
      words: 'apagador interruptor timbre atenuador dimmer',
      usualFinish: white,
      parts: [
        box(28, 17, 44, 66, finish, 5),
        box(38, 30, 24, 40, steel, 3),
        box(40, 32, 20, 36, chrome, 2),
        box(40, 32, 20, 19, white, 2),
        box(46, 61, 8, 2.5, orange),
        disc(50, 23, 1.6, steel),
        disc(50, 77, 1.6, steel),
      ],
    },
    breaker: {
      words: 'pastilla fusible centro_de_carga interruptor_termomagnetico termomagnetico interruptor_de_polo',
      parts: [
        box(31, 17, 38, 66, black, 3),
        box(28, 32, 44, 36, chrome, 3),
        times(2, (n) =>
          moved(n * 18, 0, disc(41, 24, 3.5, brass), disc(41, 76, 3.5, brass), box(36, 42, 10, 20, black)),
        ),
        box(33, 44, 34, 7, red, 2),
        line('M35 37h12', green),
      ],
    },
    meter: {
      words: 'multimetro probador manometro bascula medidor',
      parts: [
        box(30, 15, 40, 62, yellow, 7),
        box(34, 20, 32, 52, black, 4),
        box(37, 24, 26, 13, '#BFE3B4'),
        line('M48 28v5M53 28v5M58 28v5', black),
        disc(50, 51, 9, iron),
        line('M46 55l8-8', white, 2.5),
        line('M43 67q-4 22-17 14-6-6-5-30', red, 2.5),
        line('M57 67q4 22 17 14 6-6 5-30', black, 2.5),
        line('M21 54V42', red, 5),
        line('M79 54V42', black, 5),
        line('M21 39v-8M79 39v-8', iron, 1.5),
      ],
    },
    battery: {
      words: 'pila bateria',
      parts: [
        turned(
          14,
          times(2, (n) =>
            moved(
              n * 25,
              0,
              box(33.5, 19, 8, 6, steel),
              box(27, 23, 21, 56, black, 3),
              box(27, 23, 21, 20, green, 3),
              line('M33.5 33h8M37.5 29v8M34 70h7', white),
            ),
          ),
        ),
      ],
    },
    fan: {
      words: 'ventilador extractor sopladora aspiradora',
      parts: [
        box(47, 66, 6, 15, iron),
        box(33, 79, 34, 6, black, 3),
        disc(50, 43, 27, white),
        moved(
          0,
          -7,
          times(3, (n) => turned(n * 120, shape('M50 50q-16-14-4-22 20-4 14 10z', blue))),
        ),
        ring(50, 43, 27, iron, 3),
        disc(50, 43, 5, black),
      ],
    },
  },
};
