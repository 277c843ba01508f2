import { api } from './generated-api';

/** These two flip their switch at once, and flip it back if the request fails. */
export const { useSetNotificationPreferenceMutation, useSetSmsOptInMutation } =
  api.enhanceEndpoints({
    endpoints: {
      setNotificationPreference: {
        onQueryStarted(
          { category, preferenceBody },
          { dispatch, queryFulfilled },
        ) {
          const patch = dispatch(
            api.util.updateQueryData(
              'getAccountSettings',
              undefined,
              settings => {
                const others = settings.disabledCategories.filter(
                  other => other !== category,
                );
                settings.disabledCategories = preferenceBody.enabled
                  ? others
                  : [...others, category];
              },
            ),
          );
          queryFulfilled.catch(patch.undo);
        },
      },
      setSmsOptIn: {
        onQueryStarted({ preferenceBody }, { dispatch, queryFulfilled }) {
          const patch = dispatch(
            api.util.updateQueryData(
              'getAccountSettings',
              undefined,
              settings => {
                settings.smsOptIn = preferenceBody.enabled;
              },
            ),
          );
          queryFulfilled.catch(patch.undo);
        },
      },
    },
  });

export const { useDeclineInviteMutation } = api.enhanceEndpoints({
  endpoints: { declineInvite: { invalidatesTags: ['profile'] } },
});
