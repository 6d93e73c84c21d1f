import {
  type Aisle,
  black,
  blue,
  box,
  chrome,
  disc,
  iron,
  line,
  moved,
  orange,
  oval,
  red,
  ring,
  shade,
  shape,
  shine,
  steel,
  tube,
  turned,
  walnut,
  wood,
  yellow,
} from '../shapes';

export const handTools: Aisle = {
  background: '#FFEFE2',
  halo: '#FFDCC2',
  drawings: {
    hammer: {
      words: 'martillo',
      parts: [
        turned(
          35,
          box(46, 24, 9, 42, wood),
          box(44, 58, 13, 33, orange, 5),
          shade('M51 30h4v28q2 1 2 5v23q0 5-6 5z'),
          line('M48 68h5M48 74h5M48 80h5', black, 1.6),
          shape('M34 19h8l2-4h13q17 1 22 19-10-9-21-7v7H43v-6h-9z', iron),
          box(26, 15, 10, 17, steel, 2.5),
          shine('M46 19h11q6 0 10 3'),
        ),
      ],
    },
    sledge: {
      words: 'marro mazo maceta',
      parts: [
        turned(
          35,
          box(46, 14, 8, 77, wood, 3),
          shade('M51 36h3v52l-3 3z'),
          shape('M31 17h38l4 4v13l-4 4H31l-4-4V21z', black),
          box(39, 17, 22, 21, red, 0),
          shine('M32 22h36'),
        ),
      ],
    },
    axe: {
      words: 'hacha hachuela',
      parts: [
        turned(
          30,
          line('M54 16v40q0 14 3 30', wood, 8),
          line('M55 70l2 16', walnut, 8),
          shape('M63 18H48q-10 0-20-6-7 16 0 32 10-10 20-10h15z', red),
          shape('M28 12q-7 16 0 32l6-5q-5-12 0-24z', chrome),
          shine('M42 22h17'),
        ),
      ],
    },
    pickaxe: {
      words: 'zapapico talacho pico azadon',
      parts: [
        turned(
          35,
          box(46, 16, 8, 75, wood, 3),
          shade('M51 32h3v56l-3 3z'),
          shape('M14 36q36-34 72 0-36-16-72 0z', iron),
          box(43, 16, 14, 17, black, 2),
          shine('M30 27l9-4'),
        ),
      ],
    },
    wrench: {
      words: 'llave perico llave_ajustable',
      parts: [
        turned(
          42,
          box(44, 32, 12, 42, steel),
          shape('M43 10v13l7 4 7-4V10a15.5 15.5 0 1 1-14 0z', steel),
          ring(50, 80, 8.5, steel, 6),
          box(47.5, 42, 5, 24, iron, 2.5),
          shine('M39 18q-3 8 2 14'),
          ring(50, 80, 5.7, iron, 1.5),
        ),
      ],
    },
    'pipe-wrench': {
      words: 'stillson llave_stillson llave_para_tubo cortatubo tarraja',
      parts: [
        turned(
          38,
          shape('M35 12h20q9 0 9 9v32h-8V21H35z', iron),
          shape('M37 33h17v55q-5 5-10 0V48z', red),
          box(36, 29, 18, 5, steel, 0),
          box(48, 37, 19, 6, red),
          box(54, 44, 13, 7, steel),
          tube('M37 22h17', black, 2),
          line('M49 56v26', '#A9271E', 3),
        ),
      ],
    },
    'socket-wrench': {
      words: 'dado matraca torquimetro maneral',
      parts: [
        moved(
          -9,
          -5,
          turned(
            35,
            box(46, 28, 8, 34, steel),
            box(43.5, 58, 13, 30, blue, 5),
            oval(50, 25, 11, 13, steel),
            disc(50, 24, 6.5, iron),
            box(47, 21, 6, 6, chrome, 0),
            shine('M47 64v17'),
          ),
        ),
        box(60, 56, 20, 25, steel, 3),
        oval(70, 56, 10, 5, chrome),
        shape('M63 56l3.5-3h7l3.5 3-3.5 3h-7z', black),
        tube('M60 73h20', iron, 3),
        shine('M64 63v5'),
      ],
    },
    'hex-keys': {
      words: 'llave_allen llave_torx llave_hexagonal',
      parts: [
        line('M26 82V26q0-6 6-6h28', black, 7),
        line('M39 82V40q0-5 5-5h22', iron, 6),
        line('M51 82V53q0-4 4-4h16', black, 5),
        line('M62 82V60h13', iron, 4),
        box(19, 65, 50, 11, red, 3),
      ],
    },
    screwdriver: {
      words: 'desarmador destornillador punta puntilla',
      parts: [
        turned(
          42,
          box(47.5, 16, 5, 38, steel, 0),
          shape('M47.5 6h5l2 10-2 5h-5l-2-5z', iron),
          shape('M42 50h16v5q-4 4 0 9l1 21q0 8-9 8t-9-8l1-21q4-5 0-9z', yellow),
          line('M46.5 67v17M53.5 67v17', black, 3),
          box(41, 48, 18, 5, black, 2),
        ),
      ],
    },
    pliers: {
      words: 'pinza alicate tenaza remachadora cortaperno pelacable engrapadora',
      parts: [
        turned(
          30,
          line('M47 42l-7 12M53 42l7 12', iron, 7),
          line('M40 54q-8 14-3 33M60 54q8 14 3 33', red, 9),
          shape('M43 11h4l3 20 3-20h4q7 14 4 27l-11 9-11-9q-3-13 4-27z', steel),
          disc(50, 38, 6.5, iron),
          disc(50, 38, 2.5, chrome),
          shine('M37 60q-3 9-2 20M61 61q3 9 2 19'),
        ),
      ],
    },
    clamp: {
      words: 'prensa sargento tornillo_de_banco',
      parts: [
        line('M62 44v38', steel, 6),
        line('M50 82h24', iron, 3.5),
        line('M62 22H38q-10 0-10 10v24q0 10 10 10h24', red, 10),
        box(55, 24, 14, 7, iron),
        box(55, 42, 14, 5, iron),
        box(55, 59, 14, 14, red, 2),
        shine('M27 50V32q0-10 10-11'),
      ],
    },
    toolbox: {
      words: 'portaherramienta organizador caja_para_herramienta caja_de_herramienta maleta gabinete gaveta',
      parts: [
        line('M38 36v-9h24v9', black, 5),
        box(18, 44, 64, 32, red, 4),
        shape('M23 34h54l7 9v7H16v-7z', black),
        shade('M18 69h64v3q0 4-4 4H22q-4 0-4-4z'),
        box(28, 44, 8, 14, chrome),
        box(64, 44, 8, 14, chrome),
        shine('M26 38h48', 1.5),
      ],
    },
    tools: {
      words: 'ferreteria herramienta',
      parts: [
        turned(
          -45,
          box(45, 30, 10, 56, steel, 5),
          shape('M44 11v12l6 3 6-3V11a14 14 0 1 1-12 0z', steel),
          disc(50, 80, 2.2, iron),
        ),
        turned(
          45,
          box(48, 16, 4, 40, iron, 0),
          shape('M48 9h4l2 9-2 4h-4l-2-4z', iron),
          box(42, 55, 16, 34, orange, 6),
          box(42, 53, 16, 6, black, 2),
          shine('M47 65v16M53 65v16'),
        ),
      ],
    },
  },
};
