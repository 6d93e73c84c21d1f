import { api, type Session, type User } from '@ferreteria/contract';
import { createSlice, type Dispatch, type PayloadAction } from '@reduxjs/toolkit';
import { privateCache, settled } from '@/api/caches';
import { request } from '@/api/request';
import { forgetTokens, readTokens, saveTokens } from '@/api/tokens';
import { secureStorage } from '@/device/secure-storage';

const initialState: { user: User | null; appTooOld: boolean } = { user: null, appTooOld: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, { payload }: PayloadAction<User>) {
      state.user = payload;
    },
    /** An answer that arrives after its customer has signed out changes nothing. */
    profileChanged(state, { payload }: PayloadAction<User>) {
      if (state.user?.id === payload.id) state.user = payload;
    },
    sessionEnded(state) {
      state.user = null;
    },
    appOutdated(state) {
      state.appTooOld = true;
    },
  },
});

export const { profileChanged, sessionEnded, appOutdated } = sessionSlice.actions;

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
    dispatch(sessionSlice.actions.signedIn(session.user));
  };

const farewellKey = 'ferreteria.farewell';

/** Signs out at once, with or without a signal; the server is told as soon as it can be. */
export const signOut = () => async (dispatch: Dispatch) => {
  const tokens = await readTokens();
  if (tokens) await secureStorage.write(farewellKey, tokens.refreshToken);
  await forgetTokens();
  forgetCustomer()(dispatch);
  void endServerSession();
};

/** Ends the last signed-out session on the server, which also stops its notifications. */
export async function endServerSession() {
  const refreshToken = await secureStorage.read(farewellKey);
  if (!refreshToken) return;
  const outcome = await settled(request(api.logout, { body: { refreshToken } }));
  if ('data' in outcome) await secureStorage.remove(farewellKey);
}
