import { isAnyOf } from '@reduxjs/toolkit';
import { findSupportedLanguage, i18n, type Language } from '../../i18n/i18n';
import type { Services } from '../../services/services';
import { appStarted } from '../actions';
import { api } from '../api/generated-api';
import { selectActiveToken } from '../slices/auth-slice';
import { languageChanged, selectLanguage } from '../slices/preferences-slice';
import type { AppThunk, RootState, StartListening } from '../types';

function resolveLanguage(state: RootState, { device }: Services): Language {
  return findSupportedLanguage([
    selectLanguage(state),
    ...device.getLanguageCodes(),
  ]);
}

/** Makes the server write notifications, texts and emails in the app's language. */
function saveLocale(): AppThunk {
  return (dispatch, getState, services) => {
    if (selectActiveToken(getState())) {
      const locale = resolveLanguage(getState(), services);
      dispatch(
        api.endpoints.setLocale.initiate(
          { localeBody: { locale } },
          { track: false },
        ),
      );
    }
  };
}

export function registerLanguageListeners(
  startListening: StartListening,
): void {
  startListening({
    matcher: isAnyOf(appStarted, languageChanged),
    async effect(_action, { getState, extra: services }) {
      await i18n.changeLanguage(resolveLanguage(getState(), services));
    },
  });

  startListening({
    actionCreator: languageChanged,
    effect: (_action, { dispatch }) => dispatch(saveLocale()),
  });

  // Covers a change that was made offline, or in the device's own settings.
  startListening({
    matcher: api.endpoints.getProfile.matchFulfilled,
    effect({ payload }, { dispatch, getState, extra: services }) {
      if (payload.user.locale !== resolveLanguage(getState(), services)) {
        dispatch(saveLocale());
      }
    },
  });
}
