import { useAppDispatch } from '../redux/hooks';
import { pushPermissionChanged } from '../redux/slices/notifications-slice';
import type { PushPermission } from '../services/push/push-service';
import { useServices } from './useServices';

/** Returns a function that asks for the notification permission and stores the answer. */
export function usePushPermissionRequest(): () => Promise<PushPermission> {
  const dispatch = useAppDispatch();
  const { push } = useServices();
  return async () =>
    dispatch(pushPermissionChanged(await push.register())).payload;
}
