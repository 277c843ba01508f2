import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isNetworkConnected: true, isServerReachable: true },
  reducers: {
    networkChanged(state, action: PayloadAction<boolean>) {
      state.isNetworkConnected = action.payload;
    },
    /** Dispatched after every request, with whether the server answered it. */
    serverReachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
  },
  selectors: {
    selectIsNetworkConnected: state => state.isNetworkConnected,
    selectIsOnline: state =>
      state.isNetworkConnected && state.isServerReachable,
  },
});

export const { networkChanged, serverReachabilityChanged } =
  connectionSlice.actions;
export const { selectIsNetworkConnected, selectIsOnline } =
  connectionSlice.selectors;
