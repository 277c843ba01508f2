import { api } from './generated-api';

export const deskApi = api.enhanceEndpoints({
  endpoints: {
    // The response holds the changed days, so a check-in does not refetch the whole week.
    syncAttendanceEvents: { invalidatesTags: [] },
  },
});
