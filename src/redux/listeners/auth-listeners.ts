import { appStarted, centerDataCleared, tokenRejected } from '../actions';
import { api } from '../api/generated-api';
import { sessionActivated, signedOut } from '../slices/auth-slice';
import type { StartListening } from '../types';

export function registerAuthListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    async effect(_action, { dispatch, extra: services }) {
      const token = await services.credentials.getSecret('token');
      dispatch(token ? sessionActivated({ token }) : signedOut());
    },
  });

  startListening({
    actionCreator: tokenRejected,
    async effect(_action, { dispatch, extra: services }) {
      dispatch(signedOut());
      dispatch(centerDataCleared());
      dispatch(api.util.resetApiState());
      await services.credentials.removeSecret('token');
    },
  });
}
