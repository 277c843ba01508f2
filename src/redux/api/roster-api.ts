import { api, type StudentSchema } from './generated-api';

/** Shows a saved student at once, since the refetch of a long list takes a while. */
function cacheStudent(student: StudentSchema) {
  return api.util.updateQueryData('listStudents', undefined, ({ items }) => {
    const index = items.findIndex(({ id }) => id === student.id);
    items[index === -1 ? items.length : index] = student;
  });
}

export const {
  useCreateStudentMutation,
  useUpdateStudentMutation,
  useInviteGuardianMutation,
  useRevokeGuardianInviteMutation,
  useInviteAllGuardiansMutation,
  usePreviewBulkInviteQuery,
} = api.enhanceEndpoints({
  endpoints: {
    createStudent: {
      async onQueryStarted(_arg, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result) {
          dispatch(cacheStudent(result.data));
        }
      },
    },
    updateStudent: {
      async onQueryStarted(_arg, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        if (result) {
          dispatch(cacheStudent(result.data));
        }
      },
    },
    inviteGuardian: { invalidatesTags: ['students'] },
    revokeGuardianInvite: { invalidatesTags: ['students'] },
    inviteAllGuardians: { invalidatesTags: ['students'] },
    previewBulkInvite: { providesTags: ['students'], keepUnusedDataFor: 0 },
  },
});
