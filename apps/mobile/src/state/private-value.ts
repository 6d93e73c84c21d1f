import { createSelector } from '@reduxjs/toolkit';
import type { z } from 'zod';
import { saveEssentials } from './persistence';
import { privateValuesSlice } from './private-values';
import type { AppDispatch, AppState } from './store';

/** A value that outlives a restart, is never evicted to make room, and is wiped at sign-out. */
export function privateValue<Value>(name: string, schema: z.ZodType<Value>) {
  return {
    select: createSelector(
      (state: AppState) => state.privateValues[name],
      (saved) => schema.safeParse(saved).data ?? null,
    ),
    /** Resolves once the value is on the device, and rejects if it could not be written. */
    save: (value: Value | null) => (dispatch: AppDispatch, getState: () => AppState) => {
      dispatch(privateValuesSlice.actions.valueSet({ name, value }));
      return saveEssentials(getState());
    },
  };
}
