import {
  type Aisle,
  black,
  blue,
  box,
  chrome,
  disc,
  finish,
  line,
  orange,
  red,
  shade,
  shape,
  shine,
  sky,
  steel,
  tube,
  turned,
  walnut,
  white,
  wood,
  yellow,
} from '../shapes';

export const safety: Aisle = {
  background: '#FFF3DB',
  halo: '#FFE0A8',
  drawings: {
    helmet: {
      words: 'casco seguridad proteccion careta',
      usualFinish: orange,
      parts: [
        shape('M22 62q0-33 28-33t28 33z', finish),
        box(43, 25, 14, 28, finish, 4),
        shade('M40 31l3-1v22h-3zM57 30l3 1v21h-3zM22 59h56v4H22z'),
        box(15, 62, 70, 9, finish, 4.5),
        shine('M29 53q1-10 7-15', 2.5),
      ],
    },
    goggles: {
      words: 'lente goggle',
      parts: [
        line('M17 46l9-16h8M83 46l-9-16h-8', orange, 4),
        shape('M17 44h66q1 22-18 22-9 0-15-11-6 11-15 11-19 0-18-22z', sky),
        line('M17 44h66', black, 5),
        shine('M27 57l6-7M34 59l7-9M63 58l6-8', 2.5),
      ],
    },
    glove: {
      words: 'guante',
      usualFinish: blue,
      parts: [
        turned(
          10,
          line('M40 48V25M49.5 48V20M59 48V23M68 50V32M39 62L25 47', finish, 8.5),
          shape('M36 44h36v16q0 9-6 13H41q-5-6-5-13z', finish),
          box(39, 70, 29, 14, black, 2),
          box(39, 80, 29, 4, yellow),
          shine('M45 54h18M45 60h18'),
        ),
      ],
    },
    mask: {
      words: 'mascarilla respirador cubrebocas',
      parts: [
        line('M27 42C6 30 8 68 28 60M73 42c21-12 19 26-1 18', blue, 2.5),
        shape('M50 27q12 9 26 12 3 32-26 36-29-4-26-36 14-3 26-12z', white),
        line('M41 37l9-5 9 5', steel, 3),
        disc(50, 55, 9, orange),
        line('M46 52h8M46 58h8', white, 1.6),
      ],
    },
    vest: {
      words: 'chaleco ropa faja arnes impermeable mandil playera camisa chamarra overol gabardina sudadera',
      usualFinish: orange,
      parts: [
        shape('M31 19h10l9 22 9-22h10q0 20 7 25v37H24V44q7-5 7-25z', finish),
        tube('M36 19v42M64 19v42M24 62h52M24 72h52', chrome, 5),
        line('M50 41v39', black, 1.6),
      ],
    },
    boot: {
      words: 'bota tenis zapato',
      parts: [
        shape('M25 24h26q0 22 14 27 17 3 17 20H23z', wood),
        shape('M66 51q16 3 16 20H61q0-14 5-20z', walnut),
        box(23, 21, 30, 8, black, 3),
        shape('M21 70h63v8H46v-3h-7v3H21z', black),
        line('M45 36h7M47 43l7-2M51 50l7-4', black),
      ],
    },
    extinguisher: {
      words: 'extintor',
      parts: [
        line('M46 26q-19 0-19 30', black, 3.5),
        shape('M25 55h4l3 14H22z', black),
        box(47, 22, 9, 12, steel),
        line('M46 22l22-6M54 25l15 2', black, 3.5),
        shape('M38 44q0-13 14-13t14 13v37q0 3-3 3H41q-3 0-3-3z', red),
        box(43, 50, 18, 20, white, 2),
        shape('M52 53q8 9 3 13-3 2-6 0-5-4 3-13z', orange),
      ],
    },
    cone: {
      words: 'cono letrero senal',
      parts: [
        shape('M46 18h8l16 56H30z', orange),
        shape('M41.4 34h17.2l2.6 9H38.8zM36 53h28l2.6 9H33.4z', white),
        box(21, 73, 58, 7, black, 2),
      ],
    },
  },
};
