export type AuthParams = {
  Welcome: undefined;
  PhoneSignIn: undefined;
  StaffSignIn: undefined;
  SignInCode: { identifier: string; resendAfterSeconds: number };
  NoInvite: { phone: string };
  CodeUndeliverable: { phone: string };
  SignInPin: undefined;
  NoCenter: undefined;
  CreateCenter: undefined;
};
