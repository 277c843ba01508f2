import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAppSelector } from '../../redux/hooks';
import { selectUserIdentifier } from '../../redux/slices/profile-slice';
import { PinRecoveryScreen } from './PinRecoveryScreen';
import { UnlockScreen } from './UnlockScreen';

/** Replaces the top window's content while the app is locked, so it is not a route. */
export function LockScreen() {
  const identifier = useAppSelector(selectUserIdentifier);
  const [isPinForgotten, setIsPinForgotten] = useState(false);

  useEffect(() => Keyboard.dismiss(), []);

  return isPinForgotten && identifier ? (
    <PinRecoveryScreen
      cause="forgotten"
      identifier={identifier}
      onBack={() => setIsPinForgotten(false)}
    />
  ) : (
    <UnlockScreen onForgotPin={() => setIsPinForgotten(true)} />
  );
}
