import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../../i18n/i18n';
import type { Appearance } from '../../themes/ThemeProvider';

interface PreferencesState {
  language: Language | 'system';
  appearance: Appearance;
}

const initialState: PreferencesState = {
  language: 'system',
  appearance: 'system',
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageChanged(
      state,
      action: PayloadAction<PreferencesState['language']>,
    ) {
      state.language = action.payload;
    },
    appearanceChanged(state, action: PayloadAction<Appearance>) {
      state.appearance = action.payload;
    },
  },
  selectors: {
    selectLanguage: state => state.language,
    selectAppearance: state => state.appearance,
  },
});

export const { languageChanged, appearanceChanged } = preferencesSlice.actions;
export const { selectLanguage, selectAppearance } = preferencesSlice.selectors;
