import { createSlice } from '@reduxjs/toolkit';
import { api } from '../api/generated-api';

/** The last known difference between the server's clock and the device's. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: { serverOffsetMs: 0 },
  reducers: {},
  extraReducers: builder =>
    builder.addMatcher(
      api.endpoints.getProfile.matchFulfilled,
      (state, { payload, meta }) => {
        state.serverOffsetMs =
          Date.parse(payload.serverTime) - meta.fulfilledTimeStamp;
      },
    ),
  selectors: { selectServerOffsetMs: state => state.serverOffsetMs },
});

export const { selectServerOffsetMs } = clockSlice.selectors;
