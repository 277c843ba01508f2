import { api, type AnnouncementPageSchema } from './generated-api';
import { CURSOR_PAGING } from './paging';

const announcementsApi = api.injectEndpoints({
  endpoints: build => ({
    listAnnouncementPages: build.infiniteQuery<
      AnnouncementPageSchema,
      void,
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({
        url: '/announcements',
        params: { cursor: pageParam ?? undefined },
      }),
      providesTags: ['announcements'],
    }),
  }),
});

export const { useListAnnouncementPagesInfiniteQuery } = announcementsApi;
