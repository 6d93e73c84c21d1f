import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './session';

const initialState: Record<string, unknown> = {};

/** Values that features keep for the signed-in customer; see `privateValue`. */
export const privateValuesSlice = createSlice({
  name: 'privateValues',
  initialState,
  reducers: {
    valueSet(state, { payload }: PayloadAction<{ name: string; value: unknown }>) {
      state[payload.name] = payload.value;
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});
