import { api } from './generated-api';

export const {
  useInviteGuardianMutation,
  useRevokeGuardianInviteMutation,
  useInviteAllGuardiansMutation,
  usePreviewBulkInviteQuery,
} = api.enhanceEndpoints({
  endpoints: {
    inviteGuardian: { invalidatesTags: ['students'] },
    revokeGuardianInvite: { invalidatesTags: ['students'] },
    inviteAllGuardians: { invalidatesTags: ['students'] },
    previewBulkInvite: { providesTags: ['students'], keepUnusedDataFor: 0 },
  },
});
