import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { appStarted, centerDataCleared } from '../actions';
import type { MessageChannel } from '../api/generated-api';
import { signedOut } from './auth-slice';

/** A message that the server has not confirmed. */
export interface PendingMessage {
  clientMessageId: string;
  threadId: string;
  channel: MessageChannel;
  body: string;
  hasFailed: boolean;
}

const initialState: { items: PendingMessage[] } = { items: [] };

/** An unsent message keeps its text and its id across a restart and a switch of center. */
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
      .addCase(signedOut, () => initialState)
      // Closing the app and switching center both abort the sends in progress.
      .addMatcher(isAnyOf(appStarted, centerDataCleared), state => {
        state.items = state.items.map(item => ({ ...item, hasFailed: true }));
      }),
  selectors: {
    selectPendingMessages: state => state.items,
    selectPendingMessage: (state, clientMessageId: string) =>
      state.items.find(item => item.clientMessageId === clientMessageId),
  },
});

export const { messageSubmitted, messageSendFailed, pendingMessagesRemoved } =
  pendingMessagesSlice.actions;
export const { selectPendingMessages, selectPendingMessage } =
  pendingMessagesSlice.selectors;
