export type RosterParams = {
  Students: undefined;
  StudentDetail: { studentId: string };
  AddStudent: { name?: string; siblingId?: string } | undefined;
  EditStudent: { studentId: string };
  PickupSafety: { studentId: string };
  AddGuardian: { studentId: string };
  EditGuardian: { studentId: string; guardianId: string };
};
