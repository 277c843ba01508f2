export type ScheduleParams = {
  Slots: undefined;
  ScheduleRequests: undefined;
  Closures: undefined;
  RequestSwitch: { studentId: string; fromSlotId?: string };
};
