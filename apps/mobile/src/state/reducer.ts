import { combineSlices } from '@reduxjs/toolkit';
import { privateCache, publicCache } from '@/api/caches';
import { cartSlice } from './cart';
import { preferencesSlice } from './preferences';
import { privateValuesSlice } from './private-values';
import { sessionSlice } from './session';
import { visitSlice } from './visit';

export const reducer = combineSlices(
  sessionSlice,
  cartSlice,
  preferencesSlice,
  privateValuesSlice,
  visitSlice,
  publicCache,
  privateCache,
);
export type State = ReturnType<typeof reducer>;
