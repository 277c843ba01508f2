export type AuthParams = {
  Welcome: undefined;
};
