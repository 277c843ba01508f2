import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { appStarted, centerDataCleared } from '../actions';
import type { MessageChannel } from '../api/generated-api';

/** A message that the server has not confirmed. */
export interface PendingMessage {
  clientMessageId: string;
  threadId: string;
  channel: MessageChannel;
  body: string;
  hasFailed: boolean;
}

const initialState: { items: PendingMessage[] } = { items: [] };

/** Persisted, so that an unsent message keeps its text and its id across a restart. */
export const pendingMessagesSlice = createSlice({
  name: 'pendingMessages',
  initialState,
  reducers: {
    /** Starts a first send, or a retry if the clientMessageId is already pending. */
    messageSubmitted(
      state,
      { payload }: PayloadAction<Omit<PendingMessage, 'hasFailed'>>,
    ) {
      state.items = state.items
        .filter(item => item.clientMessageId !== payload.clientMessageId)
        .concat({ ...payload, hasFailed: false });
    },
    messageSendFailed(
      state,
      { payload: clientMessageId }: PayloadAction<string>,
    ) {
      const message = state.items.find(
        item => item.clientMessageId === clientMessageId,
      );
      if (message) {
        message.hasFailed = true;
      }
    },
    pendingMessagesRemoved(
      state,
      { payload: clientMessageIds }: PayloadAction<string[]>,
    ) {
      state.items = state.items.filter(
        item => !clientMessageIds.includes(item.clientMessageId),
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(centerDataCleared, () => initialState)
      // A send that was in flight when the app closed has no result.
      .addCase(appStarted, state => {
        state.items = state.items.map(item => ({ ...item, hasFailed: true }));
      }),
  selectors: {
    selectPendingMessages: state => state.items,
    selectIsMessagePending: (state, clientMessageId: string) =>
      state.items.some(item => item.clientMessageId === clientMessageId),
  },
});

export const { messageSubmitted, messageSendFailed, pendingMessagesRemoved } =
  pendingMessagesSlice.actions;
export const { selectPendingMessages, selectIsMessagePending } =
  pendingMessagesSlice.selectors;
