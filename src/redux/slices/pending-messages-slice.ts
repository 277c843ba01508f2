import {
  createSelector,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { appStarted, centerDataCleared } from '../actions';
import type { MessageChannel } from '../api/generated-api';
import { selectUser } from './profile-slice';

export interface OutgoingMessage {
  clientMessageId: string;
  threadId: string;
  channel: MessageChannel;
  body: string;
}

/** A message that the server has not confirmed. */
export interface PendingMessage extends OutgoingMessage {
  userId: string;
  membershipId: string;
  /** An ISO instant in server time. Null for a message migrated from state version 1. */
  writtenAt: string | null;
  hasFailed: boolean;
}

const initialState: { items: PendingMessage[] } = { items: [] };

/**
 * An unsent message keeps its text and its id across a restart and a switch of center. It can
 * also outlast a forced sign-out, so items can hold the messages of several users.
 */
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
      // Closing the app, signing out and switching center all abort the sends in progress.
      .addMatcher(isAnyOf(appStarted, centerDataCleared), state => {
        state.items = state.items.map(item => ({ ...item, hasFailed: true }));
      }),
  selectors: {
    selectPendingMessage: (state, clientMessageId: string) =>
      state.items.find(item => item.clientMessageId === clientMessageId),
  },
});

export const { messageSubmitted, messageSendFailed, pendingMessagesRemoved } =
  pendingMessagesSlice.actions;
export const { selectPendingMessage } = pendingMessagesSlice.selectors;

/** Returns the pending messages of the signed-in user only. */
export const selectPendingMessages = createSelector(
  [pendingMessagesSlice.selectSlice, selectUser],
  ({ items }, user) => items.filter(item => item.userId === user?.id),
);
