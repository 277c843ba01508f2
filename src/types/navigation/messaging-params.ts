export type MessagingParams = {
  Thread: { guardianId: string };
};
