import type { MigrationManifest, PersistedState } from 'redux-persist';
import type { OutgoingMessage } from './slices/pending-messages-slice';

interface StateVersion1 {
  profile?: {
    user: { id: string } | null;
    membership: { id: string; role: string } | null;
  };
  pendingMessages?: { items: OutgoingMessage[] };
}

/** Version 1 deleted unsent messages on every sign-out, so all belong to its stored user. */
function addMessageMetadata(
  state: (PersistedState & StateVersion1) | undefined,
): (PersistedState & StateVersion1) | undefined {
  const { user, membership } = state?.profile ?? {};
  if (!state?.pendingMessages || !user || !membership) {
    return state;
  }
  const items = state.pendingMessages.items.map(message => ({
    ...message,
    userId: user.id,
    // A thread has its guardian's id. Version 1 did not record the center of a staff message.
    membershipId:
      membership.role === 'guardian' ? message.threadId : membership.id,
    writtenAt: null,
  }));
  return { ...state, pendingMessages: { items } };
}

/** Each migration is keyed by the version of the persisted state that it produces. */
export const MIGRATIONS: MigrationManifest = { 2: addMessageMetadata };
