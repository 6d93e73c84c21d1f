import { bathroom } from './aisles/bathroom';
import { building } from './aisles/building';
import { carpentry } from './aisles/carpentry';
import { electrical } from './aisles/electrical';
import { fixings } from './aisles/fixings';
import { garden } from './aisles/garden';
import { handTools } from './aisles/hand-tools';
import { lighting } from './aisles/lighting';
import { locks } from './aisles/locks';
import { machines } from './aisles/machines';
import { paints } from './aisles/paints';
import { pipework } from './aisles/pipework';
import { safety } from './aisles/safety';
import {
  black,
  blue,
  brass,
  chrome,
  copper,
  cream,
  green,
  iron,
  orange,
  red,
  steel,
  walnut,
  white,
  yellow,
} from './shapes';

const aisles = [
  handTools,
  carpentry,
  machines,
  building,
  pipework,
  bathroom,
  electrical,
  lighting,
  paints,
  fixings,
  locks,
  garden,
  safety,
];

/** Every drawing by its name, with its aisle's backdrop. Categories store these names. */
export const subjects = new Map(
  aisles.flatMap(({ drawings, ...backdrop }) =>
    Object.entries(drawings).map(([name, drawing]) => [name, { ...backdrop, ...drawing }] as const),
  ),
);

/** The colours and metals that a drawing can take, and the words that call for each. */
export const finishes = new Map([
  ['white', { colour: white, words: 'blanco blanca' }],
  ['black', { colour: black, words: 'negro negra aislar aislante fosfatada' }],
  ['grey', { colour: iron, words: 'gris' }],
  ['red', { colour: red, words: 'rojo roja' }],
  ['orange', { colour: orange, words: 'naranja' }],
  ['yellow', { colour: yellow, words: 'amarillo amarilla' }],
  ['green', { colour: green, words: 'verde ppr' }],
  ['blue', { colour: blue, words: 'azul' }],
  ['brown', { colour: walnut, words: 'cafe canela carnaza' }],
  ['cream', { colour: cream, words: 'cpvc marfil arena beige masking' }],
  ['clear', { colour: chrome, words: 'transparente' }],
  ['steel', { colour: steel, words: 'galvanizado galvanizada cromo cromado cromada inoxidable inox' }],
  ['brass', { colour: brass, words: 'laton latonado latonada dorado dorada bronce' }],
  ['copper', { colour: copper, words: 'cobre' }],
]);
