export type TeamParams = {
  TimeOff: undefined;
};
