export type SettingsParams = {
  Settings: undefined;
  ChangePin: undefined;
  PasskeysAndDevices: undefined;
  LanguageAndAppearance: undefined;
  DeleteAccount: undefined;
};
