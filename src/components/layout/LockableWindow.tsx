import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Platform, View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';

// On iOS, display: none destroys the native views, including the navigator's screen stack.
const REPLACED_CONTENT_CLASSES =
  Platform.OS === 'ios' ? 'pointer-events-none absolute inset-0' : 'hidden';

/** The lock screen while the app is locked, else null. */
export const LockScreenContext = createContext<ReactNode>(null);

/** False while a sheet is open above the current window. */
export const IsTopWindowContext = createContext(true);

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
  const isShowingLockScreen = isLocked && isTopWindow;

  useEffect(() => {
    setCountInParent?.(count => count + 1);
    return () => setCountInParent?.(count => count - 1);
  }, [setCountInParent]);

  return (
    <>
      {/* Unflattening this view would detach its children, and Android dismisses a detached modal. */}
      <View
        collapsable={false}
        aria-hidden={isShowingLockScreen}
        style={tw.style(
          'flex-1',
          isLocked && 'opacity-0',
          isShowingLockScreen && REPLACED_CONTENT_CLASSES,
        )}
      >
        <ChildWindowCountContext value={setChildWindowCount}>
          <IsTopWindowContext value={isTopWindow}>
            {children}
          </IsTopWindowContext>
        </ChildWindowCountContext>
      </View>
      {isShowingLockScreen && (
        <LockScreenContext value={null}>{lockScreen}</LockScreenContext>
      )}
    </>
  );
}
