import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { socketConnected } from '../actions';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    isNetworkConnected: true,
    isServerReachable: true,
    isSocketConnected: false,
  },
  reducers: {
    networkChanged(state, action: PayloadAction<boolean>) {
      state.isNetworkConnected = action.payload;
    },
    /** Dispatched after every request, with whether the server answered it. */
    serverReachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isServerReachable = action.payload;
    },
    socketDisconnected(state) {
      state.isSocketConnected = false;
    },
  },
  extraReducers: builder =>
    builder.addCase(socketConnected, state => {
      state.isSocketConnected = true;
    }),
  selectors: {
    selectIsSocketConnected: state => state.isSocketConnected,
    selectIsNetworkConnected: state => state.isNetworkConnected,
    selectIsOnline: state =>
      state.isNetworkConnected && state.isServerReachable,
  },
});

export const { networkChanged, serverReachabilityChanged, socketDisconnected } =
  connectionSlice.actions;
export const {
  selectIsNetworkConnected,
  selectIsOnline,
  selectIsSocketConnected,
} = connectionSlice.selectors;
