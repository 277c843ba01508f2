import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useMarkThreadReadMutation } from '../../redux/api/generated-api';
import { useAppSelector } from '../../redux/hooks';
import { selectAuthStatus } from '../../redux/slices/auth-slice';
import { selectIsOnline } from '../../redux/slices/connection-slice';

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Marks the thread as read up to lastMessageId, whenever the user can see it. */
export function useMarkThreadRead(
  threadId: string,
  lastMessageId: string | undefined,
): void {
  const [markThreadRead] = useMarkThreadReadMutation();
  const isFocused = useIsFocused();
  const isOnline = useAppSelector(selectIsOnline);
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );
  // The lock screen covers the app without unmounting it.
  const isUnlocked = useAppSelector(selectAuthStatus) === 'active';
  const isVisible = isFocused && isUnlocked && !isInBackground;

  useEffect(() => {
    if (lastMessageId && isVisible && isOnline) {
      markThreadRead({ id: threadId, threadReadBody: { lastMessageId } });
    }
  }, [threadId, lastMessageId, isVisible, isOnline, markThreadRead]);
}
