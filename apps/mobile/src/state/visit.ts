import type { Position } from '@ferreteria/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './session';

export type Whereabouts =
  | { status: 'located'; position: Position }
  | { status: 'unknown' | 'denied' | 'unavailable'; position?: undefined };

const initialState: { whereabouts: Whereabouts; pastedList: string } = {
  whereabouts: { status: 'unknown' },
  pastedList: '',
};

/** What screens share while the app is open, and the device never stores. */
export const visitSlice = createSlice({
  name: 'visit',
  initialState,
  reducers: {
    located(state, { payload }: PayloadAction<Whereabouts>) {
      state.whereabouts = payload;
    },
    listTyped(state, { payload }: PayloadAction<string>) {
      state.pastedList = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, (state) => {
      state.pastedList = '';
    }),
});

export const { located, listTyped } = visitSlice.actions;
