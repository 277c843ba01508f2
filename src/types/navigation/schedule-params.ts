export type ScheduleParams = {
  Slots: undefined;
  SlotDetail: { slotId: string };
  AddSlot: undefined;
  EditSlot: { slotId: string };
  ScheduleRequests: undefined;
  Closures: undefined;
  RequestSwitch: { studentId: string; fromSlotId?: string };
  ReportAbsence: { studentId: string };
};
