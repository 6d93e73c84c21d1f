import {
  type Aisle,
  black,
  blue,
  box,
  brass,
  disc,
  finish,
  green,
  iron,
  line,
  orange,
  red,
  shade,
  shape,
  shine,
  steel,
  times,
  tube,
  turned,
  walnut,
  white,
  wood,
  yellow,
} from '../shapes';

export const building: Aisle = {
  background: '#F3EEE6',
  halo: '#E3D9CA',
  drawings: {
    sack: {
      words:
        'cemento mortero cal yeso pegazulejo boquilla estuco costal construccion concreto adhesivo_para_piso',
      parts: [
        shape('M24 19q26 4 52 0l-2 9q6 22 0 45l2 9q-26-4-52 0l2-9q-6-23 0-45z', '#D6B27C'),
        shape('M24 39h52q1 12 0 24H24q-1-12 0-24z', green),
        line('M30 27h40M30 74h40', walnut, 1.2),
        disc(50, 51, 9, white),
        shape('M44 55l6-10 6 10z', iron),
        shade('M68 20l8-1-2 9q6 22 0 45l2 9-8-1q5-30 0-61z'),
      ],
    },
    wall: {
      words: 'ladrillo tabique',
      parts: [
        times(3, (n) => box(17 + n * 22.5, 62, 21, 13, '#C9552F')),
        times(2, (n) => box(28 + n * 22.5, 47.5, 21, 13, '#DD7040')),
        box(39.5, 33, 21, 13, '#C9552F'),
        shine('M43 36h8M32 51h8M54 51h8M21 65h8M43 65h8M66 65h8', 1.5),
      ],
    },
    block: {
      words: 'block',
      parts: [
        shape('M17 45l14-15h53L70 45z', '#C6CBCF'),
        box(17, 45, 53, 28, '#9BA3AA', 0),
        shape('M70 45l14-15v28L70 73z', iron),
        shape('M27 41l7-7h18l-7 7zM50 41l7-7h18l-7 7z', black),
        line('M26 54h.1M40 64h.1M55 55h.1M61 66h.1M29 67h.1', iron),
      ],
    },
    sheet: {
      words: 'lamina panel tablaroca triplay lona toldo',
      usualFinish: steel,
      parts: [
        shape('M14 70l22-42h50L64 70z', finish),
        shade(times(4, (n) => `M${19 + n * 12} 70l22-42h5l-22 42z`)),
        shape('M14 70h50l22-42v6L65 75H14z', iron),
      ],
    },
    rebar: {
      words: 'varilla armex perfil solera angulo alambron acero_y',
      parts: [
        turned(
          45,
          times(
            3,
            (n) =>
              box(33 + n * 13, 11 + (n % 2) * -3, 8, 80, iron, 2) +
              line(
                times(9, (rib) => `M${33 + n * 13} ${19 + rib * 8}l8-3`),
                black,
                1.5,
              ),
          ),
          tube('M31 50h38', orange, 3),
        ),
      ],
    },
    fence: {
      words: 'malla cerca',
      parts: [
        line(
          'M24 40l14-14M24 54l28-28M24 68l42-42M32 74l44-44M46 74l30-30M60 74l16-16M76 40L62 26M76 54L48 26M76 68L34 26M68 74L24 30M54 74L24 44M40 74L24 58',
          iron,
          1.8,
        ),
        line('M22 21v60M78 21v60', green, 5),
        line('M22 26h56M22 74h56', green, 3),
      ],
    },
    roof: {
      words: 'impermeabilizante teja',
      parts: [
        line('M23 40q0-26 27-26t27 26', iron),
        shape('M24 36h52l-3 44q-23 5-46 0z', white),
        shape('M24.6 46h50.8l-1.8 27H26.4z', red),
        box(21, 33, 58, 6, blue, 2),
        shape('M35 60l15-11 15 11h-5v10H40V60z', white),
        box(47, 62, 6, 8, red, 0),
        shade('M67 39h9l-3 41-7 2z'),
      ],
    },
    trowel: {
      words: 'albanileria cuchara llana espatula flota',
      parts: [
        turned(
          42,
          shape('M50 6q13 22 17 43l-17 8-17-8q4-21 17-43z', steel),
          shade('M50 6q13 22 17 43l-17 8z'),
          line('M50 44v22', black, 3.5),
          box(44.5, 66, 11, 27, wood, 5),
          box(45, 63, 10, 6, brass),
        ),
      ],
    },
    wheelbarrow: {
      words: 'carretilla diablo carro',
      parts: [
        line('M12 36l16 14 44 17', walnut, 4),
        line('M33 54l2 20 15-14', black, 3),
        disc(72, 67, 11, black),
        disc(72, 67, 5, yellow),
        shape('M24 36h60L66 58H34z', orange),
        shade('M31 51h41l-6 7H34z'),
        box(22, 32, 64, 5, '#C9570C', 2.5),
      ],
    },
    ladder: {
      words: 'escalera andamio',
      parts: [
        line('M58 22l18 59M50 58h18', iron, 3.5),
        line('M36 36h18M33 48h19M30 60h19M27 72h19', steel, 4.5),
        line('M39 22L24 81M58 22L45 81', orange, 4.5),
        box(35, 16, 27, 8, black, 2),
        line('M22 83h4M43 83h4M74 83h4', black, 4),
      ],
    },
  },
};
