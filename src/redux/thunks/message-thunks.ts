import type { EndReason } from '../slices/auth-slice';
import { selectServerOffsetMs } from '../slices/clock-slice';
import {
  messageSubmitted,
  pendingMessagesRemoved,
  selectPendingMessages,
  type OutgoingMessage,
} from '../slices/pending-messages-slice';
import { selectMembership, selectUser } from '../slices/profile-slice';
import {
  orphanedNoticeCreated,
  unsentNoticeCreated,
} from '../slices/unsent-notice-slice';
import type { AppThunk } from '../types';

/** Whether the user can sign in to the same membership again. */
export const IS_ACCESS_KEPT_BY_REASON: Record<EndReason, boolean> = {
  expired: true,
  pin_changed: true,
  signed_out_remotely: true,
  invite_revoked: false,
  phone_changed: false,
  staff_deactivated: false,
  account_deleted: false,
};

/** Sends message as the signed-in user, from the open membership. */
export function submitMessage(message: OutgoingMessage): AppThunk {
  return (dispatch, getState) => {
    const userId = selectUser(getState())?.id;
    const membershipId = selectMembership(getState())?.id;
    if (userId && membershipId) {
      const serverTimeMs = Date.now() + selectServerOffsetMs(getState());
      const writtenAt = new Date(serverTimeMs).toISOString();
      dispatch(
        messageSubmitted({ ...message, userId, membershipId, writtenAt }),
      );
    }
  };
}

/** Deletes the signed-in user's unsent messages, at every center. */
export function deleteUnsentMessages(): AppThunk {
  return (dispatch, getState) => {
    const messages = selectPendingMessages(getState());
    dispatch(
      pendingMessagesRemoved(messages.map(message => message.clientMessageId)),
    );
  };
}

/**
 * Keeps the unsent messages that the user can retry after a forced sign-out, deletes the rest,
 * and records both counts for the notice. Must run before the profile is cleared.
 */
export function applyMessageRetention(
  reason: EndReason,
  hasOtherMembership: boolean,
): AppThunk {
  return (dispatch, getState) => {
    const messages = selectPendingMessages(getState());
    if (messages.length === 0) {
      return;
    }
    const openMembershipId = selectMembership(getState())?.id;
    const canReopenMembership = (membershipId: string) =>
      IS_ACCESS_KEPT_BY_REASON[reason] ||
      (hasOtherMembership && membershipId !== openMembershipId);
    const deletedIds = messages
      .filter(message => !canReopenMembership(message.membershipId))
      .map(message => message.clientMessageId);
    dispatch(
      unsentNoticeCreated({
        reason,
        keptCount: messages.length - deletedIds.length,
        deletedCount: deletedIds.length,
      }),
    );
    dispatch(pendingMessagesRemoved(deletedIds));
  };
}

/** Deletes the user's unsent messages whose membership is not in membershipIds, and counts them. */
export function deleteOrphanedMessages(membershipIds: string[]): AppThunk {
  return (dispatch, getState) => {
    const userId = selectUser(getState())?.id;
    // The open membership ends with a forced sign-out, which reports its messages.
    const keptMembershipIds = [
      ...membershipIds,
      selectMembership(getState())?.id,
    ];
    const deletedIds = selectPendingMessages(getState())
      .filter(message => !keptMembershipIds.includes(message.membershipId))
      .map(message => message.clientMessageId);
    if (userId && deletedIds.length > 0) {
      dispatch(orphanedNoticeCreated({ userId, count: deletedIds.length }));
      dispatch(pendingMessagesRemoved(deletedIds));
    }
  };
}
