import { api } from './generated-api';

export const { useGetCenterOverviewQuery, useUpdateCenterMutation } =
  api.enhanceEndpoints({
    endpoints: {
      getCenterOverview: {
        providesTags: ['students', 'slots', 'staffMembers'],
      },
      updateCenter: { invalidatesTags: ['profile'] },
    },
  });
