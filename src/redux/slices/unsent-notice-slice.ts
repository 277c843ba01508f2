import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { codeVerified, endNoticeDismissed, type EndReason } from './auth-slice';

/** What a forced sign-out did with the user's unsent messages. */
export interface UnsentNotice {
  reason: EndReason;
  keptCount: number;
  deletedCount: number;
}

const initialState: { notice: UnsentNotice | null } = { notice: null };

/** Persisted until the user leaves the notice, because the app can close before it is seen. */
export const unsentNoticeSlice = createSlice({
  name: 'unsentNotice',
  initialState,
  reducers: {
    unsentNoticeCreated(state, action: PayloadAction<UnsentNotice>) {
      state.notice = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      isAnyOf(endNoticeDismissed, codeVerified),
      () => initialState,
    ),
  selectors: { selectUnsentNotice: state => state.notice },
});

export const { unsentNoticeCreated } = unsentNoticeSlice.actions;
export const { selectUnsentNotice } = unsentNoticeSlice.selectors;
