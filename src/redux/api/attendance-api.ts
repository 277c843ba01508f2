import { mergeAttendanceDays, mergeStudentDay } from '../../utils/student-days';
import {
  api,
  type AttendanceDaysSchema,
  type AttendancePageSchema,
  type StudentDaySchema,
} from './generated-api';
import { CURSOR_PAGING } from './paging';

// Far enough to find the next session after a closure.
const FAMILY_DAY_COUNT = 28;

export const attendanceApi = api.injectEndpoints({
  endpoints: build => ({
    listFamilyDays: build.query<AttendanceDaysSchema, void>({
      query: () => ({
        url: '/attendance/days',
        params: { dayCount: FAMILY_DAY_COUNT },
      }),
      merge(cached, response) {
        Object.assign(cached, response, {
          items: mergeAttendanceDays(cached.items, response),
        });
      },
      providesTags: ['attendance', 'students'],
    }),
    listPastVisits: build.infiniteQuery<
      AttendancePageSchema,
      { studentId: string; beforeDate: string },
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: `/students/${queryArg.studentId}/attendance`,
        params: {
          beforeDate: queryArg.beforeDate,
          includeReportedAbsences: true,
          cursor: pageParam ?? undefined,
        },
      }),
      providesTags: ['attendance'],
    }),
  }),
});

export const { useListFamilyDaysQuery, useListPastVisitsInfiniteQuery } =
  attendanceApi;

export function storeFamilyDay(day: StudentDaySchema) {
  return attendanceApi.util.updateQueryData(
    'listFamilyDays',
    undefined,
    cached => {
      cached.items = mergeStudentDay(cached.items, day);
    },
  );
}
