import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { codeVerified, endNoticeDismissed, type EndReason } from './auth-slice';

/** What a forced sign-out did with the user's unsent messages. */
export interface UnsentNotice {
  reason: EndReason;
  keptCount: number;
  deletedCount: number;
}

interface UnsentNoticeState {
  notice: UnsentNotice | null;
  /** Counts the messages that were deleted because their membership ended while it was not open. */
  orphanedCountByUserId: Record<string, number>;
}

const initialState: UnsentNoticeState = {
  notice: null,
  orphanedCountByUserId: {},
};

/** Persisted until the user leaves the notice, because the app can close before it is seen. */
export const unsentNoticeSlice = createSlice({
  name: 'unsentNotice',
  initialState,
  reducers: {
    unsentNoticeCreated(state, action: PayloadAction<UnsentNotice>) {
      state.notice = action.payload;
    },
    orphanedNoticeCreated(
      state,
      {
        payload: { userId, count },
      }: PayloadAction<{ userId: string; count: number }>,
    ) {
      const previousCount = state.orphanedCountByUserId[userId] ?? 0;
      state.orphanedCountByUserId[userId] = previousCount + count;
    },
    orphanedNoticeDismissed(state, { payload: userId }: PayloadAction<string>) {
      delete state.orphanedCountByUserId[userId];
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(endNoticeDismissed, codeVerified), state => {
      state.notice = null;
    }),
  selectors: {
    selectUnsentNotice: state => state.notice,
    selectOrphanedCountByUserId: state => state.orphanedCountByUserId,
  },
});

export const {
  unsentNoticeCreated,
  orphanedNoticeCreated,
  orphanedNoticeDismissed,
} = unsentNoticeSlice.actions;
export const { selectUnsentNotice, selectOrphanedCountByUserId } =
  unsentNoticeSlice.selectors;
