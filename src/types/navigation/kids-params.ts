export type KidsParams = {
  ChildDetail: { studentId: string };
};
