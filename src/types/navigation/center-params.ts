export type CenterParams = {
  CenterSettings: undefined;
  Subscription: undefined;
  AttendanceReport: undefined;
};
