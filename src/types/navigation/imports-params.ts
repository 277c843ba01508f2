export type ImportsParams = {
  Imports: undefined;
};
