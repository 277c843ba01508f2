export type RosterParams = {
  Students: undefined;
  StudentDetail: { studentId: string };
  AddStudent: { name?: string } | undefined;
};
