import {
  CommonActions,
  useNavigation,
  type NavigationAction,
} from '@react-navigation/native';
import { use, useEffect } from 'react';
import { showErrorToast } from '../components/feedback/toast';
import { IsTopWindowContext } from '../components/layout/LockableWindow';
import { useMembership } from '../hooks/useMembership';
import type { Role } from '../redux/api/generated-api';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectAuthStatus } from '../redux/slices/auth-slice';
import {
  notificationTapHandled,
  selectTappedMessage,
} from '../redux/slices/notifications-slice';
import { selectUser } from '../redux/slices/profile-slice';
import { switchCenter } from '../redux/thunks/session-thunks';
import type { PushPayload } from '../services/push/push-service';
import type { RootStackParams } from '../types/navigation/root-params';

function createNavigateAction<Name extends keyof RootStackParams>(
  name: Name,
  params?: RootStackParams[Name],
): NavigationAction {
  return CommonActions.navigate(name, params, { pop: true });
}

function findTargetAction(
  { target, targetId }: PushPayload,
  role: Role,
): NavigationAction | null {
  const id = targetId ?? '';
  switch (target) {
    case 'student':
      return createNavigateAction('ChildDetail', { studentId: id });
    case 'thread':
      return role === 'guardian'
        ? createNavigateAction('ParentTabs', { screen: 'Messages' })
        : createNavigateAction('Thread', { guardianId: id });
    case 'announcement':
      return createNavigateAction('AnnouncementDetail', { announcementId: id });
    case 'schedule':
      return createNavigateAction('ParentTabs', { screen: 'Schedule' });
    case 'schedule_requests':
      return createNavigateAction('ScheduleRequests');
    case 'team':
      return createNavigateAction('StaffTabs', { screen: 'Team' });
    case 'time_off':
      return createNavigateAction('TimeOff');
    default:
      return null;
  }
}

/** Opens the screen of a tapped notification, after unlock and in the notification's center. */
export function useNotificationNavigation(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { role, center } = useMembership();
  const userId = useAppSelector(selectUser)?.id;
  const isUnlocked = useAppSelector(selectAuthStatus) === 'active';
  const message = useAppSelector(selectTappedMessage);
  // An open sheet would cover the new screen on iOS, and stay mounted but invisible on Android.
  const isSheetOpen = !use(IsTopWindowContext);

  useEffect(() => {
    if (!message || !isUnlocked || isSheetOpen) {
      return;
    }
    const isOwnMessage = message.userId === userId;
    if (isOwnMessage && message.payload.centerId !== center.id) {
      dispatch(switchCenter(message.payload.centerId)).catch(error => {
        dispatch(notificationTapHandled());
        showErrorToast(error);
      });
      return;
    }
    dispatch(notificationTapHandled());
    const action = findTargetAction(message.payload, role);
    if (isOwnMessage && action) {
      navigation.dispatch(action);
    }
  }, [
    message,
    isUnlocked,
    isSheetOpen,
    userId,
    center.id,
    role,
    dispatch,
    navigation,
  ]);
}
