import { api, type AccountSettingsSchema } from './generated-api';

function updateCachedSettings(
  update: (settings: AccountSettingsSchema) => void,
) {
  return api.util.updateQueryData('getAccountSettings', undefined, update);
}

/** These two cache the saved value, so that their switch keeps it until the refetch arrives. */
export const { useSetNotificationPreferenceMutation, useSetSmsOptInMutation } =
  api.enhanceEndpoints({
    endpoints: {
      setNotificationPreference: {
        async onQueryStarted(
          { category, preferenceBody },
          { dispatch, queryFulfilled },
        ) {
          const [{ status }] = await Promise.allSettled([queryFulfilled]);
          if (status === 'fulfilled') {
            dispatch(
              updateCachedSettings(settings => {
                const others = settings.disabledCategories.filter(
                  other => other !== category,
                );
                settings.disabledCategories = preferenceBody.enabled
                  ? others
                  : [...others, category];
              }),
            );
          }
        },
      },
      setSmsOptIn: {
        async onQueryStarted({ preferenceBody }, { dispatch, queryFulfilled }) {
          const [{ status }] = await Promise.allSettled([queryFulfilled]);
          if (status === 'fulfilled') {
            dispatch(
              updateCachedSettings(settings => {
                settings.smsOptIn = preferenceBody.enabled;
              }),
            );
          }
        },
      },
    },
  });

export const { useDeclineInviteMutation } = api.enhanceEndpoints({
  endpoints: { declineInvite: { invalidatesTags: ['profile'] } },
});
