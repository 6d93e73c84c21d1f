import { api, type Session, type User } from '@ferreteria/contract';
import { createSlice, type Dispatch, type PayloadAction } from '@reduxjs/toolkit';
import { privateCache } from '@/api/caches';
import { request } from '@/api/request';
import { forgetTokens, readTokens, saveTokens } from '@/api/tokens';

const initialState: { user: User | null; appTooOld: boolean } = { user: null, appTooOld: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    userChanged(state, { payload }: PayloadAction<User>) {
      state.user = payload;
    },
    sessionEnded(state) {
      state.user = null;
    },
    appOutdated(state) {
      state.appTooOld = true;
    },
  },
});

export const { userChanged, sessionEnded, appOutdated } = sessionSlice.actions;

/** Drops everything of the customer's from memory, and so from the device. */
export const forgetCustomer = () => (dispatch: Dispatch) => {
  dispatch(sessionEnded());
  dispatch(privateCache.util.resetApiState());
};

export const signIn =
  (session: Session) => async (dispatch: Dispatch, getState: () => { session: typeof initialState }) => {
    const previous = getState().session.user;
    if (previous && previous.id !== session.user.id) forgetCustomer()(dispatch);
    await saveTokens(session);
    dispatch(userChanged(session.user));
  };

/** Signs out at once, with or without a signal; the server is told in the background. */
export const signOut = () => async (dispatch: Dispatch) => {
  const tokens = await readTokens();
  await forgetTokens();
  forgetCustomer()(dispatch);
  if (tokens) request(api.logout, { body: { refreshToken: tokens.refreshToken } }).catch(() => {});
};
