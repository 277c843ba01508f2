import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';

/** The lock screen while the app is locked, else null. */
export const LockScreenContext = createContext<ReactNode>(null);

const ChildWindowCountContext = createContext<Dispatch<
  SetStateAction<number>
> | null>(null);

/**
 * Wraps the content of the root window and of each modal. While the app is locked the content is
 * hidden but keeps its state, and the top window shows the lock screen.
 */
export function LockableWindow({ children }: { children: ReactNode }) {
  const { tw } = useTheme();
  const lockScreen = use(LockScreenContext);
  const setCountInParent = use(ChildWindowCountContext);
  const [childWindowCount, setChildWindowCount] = useState(0);
  const isLocked = lockScreen !== null;
  const isTopWindow = childWindowCount === 0;
  // iOS removes every native view under display: none, which would dismiss a child's modal.
  const hiddenStyle = isTopWindow ? 'hidden' : 'opacity-0';

  useEffect(() => {
    setCountInParent?.(count => count + 1);
    return () => setCountInParent?.(count => count - 1);
  }, [setCountInParent]);

  return (
    <>
      <View style={tw.style('flex-1', isLocked && hiddenStyle)}>
        <ChildWindowCountContext value={setChildWindowCount}>
          {children}
        </ChildWindowCountContext>
      </View>
      {isLocked && isTopWindow && (
        <LockScreenContext value={null}>{lockScreen}</LockScreenContext>
      )}
    </>
  );
}
