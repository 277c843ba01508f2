import { api, type MessageSchema } from '../api/generated-api';
import { messagingApi, storeMessage } from '../api/messaging-api';
import {
  messageSendFailed,
  messageSubmitted,
  pendingMessagesRemoved,
  selectPendingMessage,
  type OutgoingMessage,
} from '../slices/pending-messages-slice';
import { createSocketAction } from '../socket-events';
import { deleteOrphanedMessages } from '../thunks/message-thunks';
import type { AppThunk, StartListening } from '../types';

/** Removes the pending copies of messages, which the server has stored. */
function confirmMessages(messages: MessageSchema[]): AppThunk {
  return (dispatch, getState) => {
    const clientMessageIds = messages
      .map(message => message.clientMessageId)
      .filter(id => selectPendingMessage(getState(), id));
    if (clientMessageIds.length > 0) {
      dispatch(pendingMessagesRemoved(clientMessageIds));
    }
  };
}

function sendPendingMessage({
  clientMessageId,
  threadId,
  channel,
  body,
}: OutgoingMessage): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // While a message waits for its turn, a sign-out or a switch of center removes or fails it.
    const pendingMessage = selectPendingMessage(getState(), clientMessageId);
    if (!pendingMessage || pendingMessage.hasFailed) {
      return;
    }
    const { data: message } = await dispatch(
      messagingApi.endpoints.sendMessage.initiate(
        {
          messageBody: { clientMessageId, guardianId: threadId, channel, body },
        },
        { track: false },
      ),
    );
    if (!message) {
      dispatch(messageSendFailed(clientMessageId));
      // A refusal can mean that the channel is no longer available.
      dispatch(messagingApi.util.invalidateTags(['threads']));
      return;
    }
    dispatch(storeMessage(message));
    dispatch(confirmMessages([message]));
  };
}

export function registerMessagingListeners(
  startListening: StartListening,
): void {
  let lastSend = Promise.resolve();

  startListening({
    actionCreator: messageSubmitted,
    effect({ payload }, { dispatch }) {
      // One request at a time, so that messages arrive in the order they were written.
      lastSend = lastSend.then(() => dispatch(sendPendingMessage(payload)));
    },
  });

  startListening({
    actionCreator: createSocketAction('message:new'),
    effect({ payload: message }, { dispatch }) {
      dispatch(storeMessage(message));
      dispatch(confirmMessages([message]));
    },
  });

  // The thread can hold a message whose send looked failed because its response was lost.
  startListening({
    matcher: messagingApi.endpoints.listMessagePages.matchFulfilled,
    effect({ payload }, { dispatch }) {
      dispatch(confirmMessages(payload.pages.flatMap(page => page.items)));
    },
  });

  startListening({
    matcher: api.endpoints.listMemberships.matchFulfilled,
    effect({ payload }, { dispatch }) {
      dispatch(deleteOrphanedMessages(payload.items.map(({ id }) => id)));
    },
  });

  startListening({
    actionCreator: createSocketAction('announcement:new'),
    effect(_action, { dispatch }) {
      dispatch(messagingApi.util.invalidateTags(['announcements']));
    },
  });
}
