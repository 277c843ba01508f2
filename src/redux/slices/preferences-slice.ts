import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../../i18n/i18n';
import type { Appearance } from '../../themes/ThemeProvider';
import { signedOut } from './auth-slice';

type OnboardingStep =
  'notStarted' | 'notifications' | 'biometrics' | 'smsOptIn' | 'completed';

interface PreferencesState {
  language: Language | 'system';
  appearance: Appearance;
  onboardingStep: OnboardingStep;
}

const initialState: PreferencesState = {
  language: 'system',
  appearance: 'system',
  onboardingStep: 'notStarted',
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
    /** Has no effect for a user who only replaced a forgotten or locked PIN on this device. */
    onboardingStarted(state) {
      if (state.onboardingStep === 'notStarted') {
        state.onboardingStep = 'notifications';
      }
    },
    onboardingStepChanged(state, action: PayloadAction<OnboardingStep>) {
      state.onboardingStep = action.payload;
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, state => {
      state.onboardingStep = 'notStarted';
    }),
  selectors: {
    selectOnboardingStep: state => state.onboardingStep,
    selectLanguage: state => state.language,
    selectAppearance: state => state.appearance,
  },
});

export const {
  languageChanged,
  appearanceChanged,
  onboardingStarted,
  onboardingStepChanged,
} = preferencesSlice.actions;
export const { selectLanguage, selectAppearance, selectOnboardingStep } =
  preferencesSlice.selectors;
