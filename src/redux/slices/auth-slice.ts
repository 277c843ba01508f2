import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface AuthState {
  status: 'starting' | 'signedOut' | 'active';
  token: string | null;
}

const initialState: AuthState = { status: 'starting', token: null };

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    sessionActivated(state, action: PayloadAction<{ token: string }>) {
      state.status = 'active';
      state.token = action.payload.token;
    },
    signedOut(state) {
      state.status = 'signedOut';
      state.token = null;
    },
  },
  selectors: {
    selectAuthStatus: state => state.status,
    selectToken: state => state.token,
    /** The token, while the server accepts it for more than the PIN calls. */
    selectActiveToken: state =>
      state.status === 'active' ? state.token : null,
  },
});

export const { sessionActivated, signedOut } = authSlice.actions;
export const { selectAuthStatus, selectToken, selectActiveToken } =
  authSlice.selectors;
