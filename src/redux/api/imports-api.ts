import { current } from '@reduxjs/toolkit';
import type { PickedFile } from '../../services/pickers/picker-services';
import {
  api,
  type ImportJobSchema,
  type ImportListSchema,
} from './generated-api';
import { CURSOR_PAGING } from './paging';

// A job can be several megabytes, so responses update its cache entry and only the list refetches.
const LIST_TAG = { type: 'imports', id: 'list' } as const;

export const { useListImportPagesInfiniteQuery, useUploadImportMutation } =
  api.injectEndpoints({
    endpoints: build => ({
      listImportPages: build.infiniteQuery<
        ImportListSchema,
        void,
        string | null
      >({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ pageParam }) => ({
          url: '/imports',
          params: { cursor: pageParam ?? undefined },
        }),
        providesTags: [LIST_TAG],
      }),
      // The generated createImport sends its form as JSON.
      uploadImport: build.mutation<ImportJobSchema, PickedFile>({
        query(file) {
          const body = new FormData();
          body.append('file', file.formDataPart);
          return { url: '/imports', method: 'POST', body };
        },
        invalidatesTags: [LIST_TAG],
        async onQueryStarted(_file, { dispatch, queryFulfilled }) {
          const result = await queryFulfilled.catch(() => null);
          if (result) {
            dispatch(cacheJob(result.data));
          }
        },
      }),
    }),
  });

function cacheJob(job: ImportJobSchema) {
  return api.util.upsertQueryEntries([
    { endpointName: 'getImport', arg: { id: job.id }, value: job },
  ]);
}

export const {
  useGetImportQuery,
  useUpdateImportMutation,
  useUpdateImportRowMutation,
  useConfirmImportMutation,
  useDeleteImportMutation,
} = api.enhanceEndpoints({
  endpoints: {
    updateImport: {
      invalidatesTags: [LIST_TAG],
      async onQueryStarted(_arg, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result) {
          dispatch(cacheJob(result.data));
        }
      },
    },
    updateImportRow: {
      invalidatesTags: [LIST_TAG],
      async onQueryStarted({ id }, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (!result) {
          return;
        }
        const { summary, changedRows } = result.data;
        const changedRowByKey = new Map(changedRows.map(row => [row.key, row]));
        dispatch(
          api.util.updateQueryData('getImport', { id }, job => {
            job.summary = summary;
            job.blockedRowCount = summary.blockedRowCount;
            job.rows = current(job.rows).map(
              row => changedRowByKey.get(row.key) ?? row,
            );
          }),
        );
      },
    },
    confirmImport: {
      invalidatesTags: [
        'imports',
        'students',
        'slots',
        'enrollments',
        'attendance',
      ],
      async onQueryStarted({ id }, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result) {
          dispatch(
            api.util.updateQueryData('getImport', { id }, job => {
              job.status = 'confirmed';
              job.summary = result.data;
            }),
          );
        }
      },
    },
    deleteImport: { invalidatesTags: [LIST_TAG] },
  },
});
