export type ImportsParams = {
  Imports: undefined;
  ImportJob: { importId: string };
  ImportSettings: { importId: string };
};
