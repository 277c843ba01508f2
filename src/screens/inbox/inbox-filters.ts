import type { ListThreadsApiArg } from '../../redux/api/generated-api';

export const INBOX_FILTERS = ['all', 'unread', 'app', 'email', 'sms'] as const;

export type InboxFilter = (typeof INBOX_FILTERS)[number];

export function buildFilterQuery(filter: InboxFilter): ListThreadsApiArg {
  switch (filter) {
    case 'all':
      return {};
    case 'unread':
      return { isUnreadOnly: true };
    default:
      return { channel: filter };
  }
}
