export type DeskParams = {
  EventQueue: undefined;
};
