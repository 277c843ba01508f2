import {
  api,
  type ListScheduleRequestsApiArg,
  type ScheduleRequestPageSchema,
} from './generated-api';
import { CURSOR_PAGING } from './paging';

const SEAT_TAGS = [
  'slots',
  'enrollments',
  'scheduleRequests',
  'students',
] as const;

const schedulingApi = api
  .enhanceEndpoints({
    endpoints: {
      listStudentSchedules: {
        providesTags: [
          'enrollments',
          'absences',
          'scheduleRequests',
          'students',
        ],
      },
      listStudentEnrollments: { providesTags: ['enrollments', 'students'] },
      getSlot: { providesTags: ['slots', 'students'] },
      enrollStudent: { invalidatesTags: SEAT_TAGS },
      unenrollStudent: { invalidatesTags: SEAT_TAGS },
      updateSlot: { invalidatesTags: SEAT_TAGS },
      deleteSlot: { invalidatesTags: SEAT_TAGS },
      approveScheduleRequest: { invalidatesTags: SEAT_TAGS },
    },
  })
  .injectEndpoints({
    endpoints: build => ({
      listScheduleRequestPages: build.infiniteQuery<
        ScheduleRequestPageSchema,
        Omit<ListScheduleRequestsApiArg, 'cursor'>,
        string | null
      >({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg, pageParam }) => ({
          url: '/schedule-requests',
          params: { ...queryArg, cursor: pageParam ?? undefined },
        }),
        providesTags: ['scheduleRequests'],
      }),
    }),
  });

export const {
  useApproveScheduleRequestMutation,
  useDeleteSlotMutation,
  useEnrollStudentMutation,
  useGetSlotQuery,
  useListScheduleRequestPagesInfiniteQuery,
  useListStudentEnrollmentsQuery,
  useListStudentSchedulesQuery,
  useUnenrollStudentMutation,
  useUpdateSlotMutation,
} = schedulingApi;
