import type { AppThunk } from '../types';
import {
  api,
  type ListThreadsApiArg,
  type MessagePageSchema,
  type MessageSchema,
  type ThreadPageSchema,
} from './generated-api';
import { CURSOR_PAGING } from './paging';

export const messagingApi = api
  // storeMessage refetches only the sent message's own thread.
  .enhanceEndpoints({ endpoints: { sendMessage: { invalidatesTags: [] } } })
  .injectEndpoints({
    endpoints: build => ({
      listMessagePages: build.infiniteQuery<
        MessagePageSchema,
        string,
        string | null
      >({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg: threadId, pageParam }) => ({
          url: `/threads/${threadId}/messages`,
          params: { cursor: pageParam ?? undefined },
        }),
        providesTags: (_pages, _error, threadId) => [
          { type: 'messages', id: threadId },
        ],
      }),
      listThreadPages: build.infiniteQuery<
        ThreadPageSchema,
        ListThreadsApiArg,
        string | null
      >({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg, pageParam }) => ({
          url: '/threads',
          params: { ...queryArg, cursor: pageParam ?? undefined },
        }),
        providesTags: ['threads', 'messages', 'students'],
      }),
    }),
  })
  .enhanceEndpoints({
    endpoints: {
      // A thread's channels depend on the guardian's details and on the center's SMS switch.
      getThread: { providesTags: ['threads', 'students', 'profile'] },
      listMessageRecipients: { providesTags: ['students'] },
    },
  });

export const {
  useGetThreadQuery,
  useListMessagePagesInfiniteQuery,
  useListMessageRecipientsQuery,
  useListThreadPagesInfiniteQuery,
} = messagingApi;

/** Shows message in its cached thread at once, then refetches the thread and the inbox. */
export function storeMessage(message: MessageSchema): AppThunk {
  return dispatch => {
    const { getRunningQueryThunk, updateQueryData, invalidateTags } =
      messagingApi.util;
    // The response of a request in flight can predate message, and would remove it from the cache.
    dispatch(
      getRunningQueryThunk('listMessagePages', message.threadId),
    )?.abort();
    dispatch(
      updateQueryData('listMessagePages', message.threadId, ({ pages }) => {
        const isCached = pages.some(page =>
          page.items.some(({ id }) => id === message.id),
        );
        if (!isCached) {
          pages[0]?.items.unshift(message);
        }
      }),
    );
    dispatch(
      invalidateTags(['threads', { type: 'messages', id: message.threadId }]),
    );
  };
}
