import type {
  MessageSchema,
  ThreadSchema,
  ThreadSummarySchema,
} from '../src/redux/api/generated-api';

/** The id of the guardian that createProfile returns. */
export const THREAD_ID = 'membership-1';
export const MESSAGES_ROUTE = `GET /threads/${THREAD_ID}/messages`;

export function createPage<Item>(items: Item[]) {
  return { items, nextCursor: null };
}

export function createMessage(
  overrides: Partial<MessageSchema> = {},
): MessageSchema {
  return {
    id: 'message-1',
    threadId: THREAD_ID,
    clientMessageId: 'client-message-1',
    senderType: 'guardian',
    staffName: null,
    channel: 'app',
    body: 'See you at five.',
    sentAt: '2027-01-13T20:00:00Z',
    deliveryStatus: 'sent',
    droppedAttachmentNames: [],
    isTruncated: false,
    ...overrides,
  };
}

export function createThread(
  overrides: Partial<ThreadSchema> = {},
): ThreadSchema {
  return {
    id: THREAD_ID,
    guardianName: 'Dana Okafor',
    guardianPhone: '+14155550132',
    inviteStatus: 'accepted',
    studentNames: ['Leo Okafor', 'Maya Okafor'],
    channels: [
      { channel: 'app', unavailableReason: null },
      { channel: 'email', unavailableReason: null },
      { channel: 'sms', unavailableReason: 'no_sms_opt_in' },
    ],
    defaultChannel: 'email',
    ...overrides,
  };
}

export function createThreadSummary(
  overrides: Partial<ThreadSummarySchema> = {},
): ThreadSummarySchema {
  return {
    id: THREAD_ID,
    guardianId: THREAD_ID,
    guardianName: 'Dana Okafor',
    isUnread: false,
    lastMessageAt: '2027-01-13T20:00:00Z',
    preview: 'See you at five.',
    channel: 'app',
    staffMemberId: null,
    staffName: null,
    deliveryStatus: 'sent',
    ...overrides,
  };
}
