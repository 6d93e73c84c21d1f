import { type Language, language } from '@ferreteria/contract';
import { fold } from '@ferreteria/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { sessionEnded } from './session';

export const preferences = z.object({
  /** Null follows the device. */
  language: language.nullable(),
  myBranchId: z.string().nullable(),
  recentSearches: z.array(z.string()),
});

const initialState: z.infer<typeof preferences> = { language: null, myBranchId: null, recentSearches: [] };
const maxRecentSearches = 8;

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageChosen(state, { payload }: PayloadAction<Language | null>) {
      state.language = payload;
    },
    myBranchChosen(state, { payload }: PayloadAction<string | null>) {
      state.myBranchId = payload;
    },
    searchRemembered(state, { payload }: PayloadAction<string>) {
      const others = state.recentSearches.filter((past) => fold(past) !== fold(payload));
      state.recentSearches = [payload, ...others].slice(0, maxRecentSearches);
    },
    searchesCleared(state) {
      state.recentSearches = [];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, (state) => {
      state.recentSearches = [];
    }),
});

export const { languageChosen, myBranchChosen, searchRemembered, searchesCleared } = preferencesSlice.actions;
