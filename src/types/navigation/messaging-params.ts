export type MessagingParams = {
  Thread: { guardianId: string };
  NewMessage: undefined;
};
