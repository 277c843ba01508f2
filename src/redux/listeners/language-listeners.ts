import { isAnyOf } from '@reduxjs/toolkit';
import { findSupportedLanguage, i18n } from '../../i18n/i18n';
import { appStarted } from '../actions';
import { languageChanged, selectLanguage } from '../slices/preferences-slice';
import type { StartListening } from '../types';

export function registerLanguageListeners(
  startListening: StartListening,
): void {
  startListening({
    matcher: isAnyOf(appStarted, languageChanged),
    async effect(_action, { getState, extra: services }) {
      const languageCodes = [
        selectLanguage(getState()),
        ...services.device.getLanguageCodes(),
      ];
      await i18n.changeLanguage(findSupportedLanguage(languageCodes));
    },
  });
}
