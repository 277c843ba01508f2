import { use, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  View,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../themes/ThemeProvider';
import { ToastHost } from '../feedback/ToastHost';
import { LockableWindow, LockScreenContext } from '../layout/LockableWindow';
import { PrivacyCover } from '../layout/PrivacyCover';
import { AppText } from '../text/AppText';
import { SheetWindow } from './SheetWindow';
import { useSheetMotion } from './useSheetMotion';

const MIN_TOP_GAP = 32;

interface BottomSheetProps {
  title: string;
  /** Keeps title for screen readers only, where the content has its own heading. */
  isTitleHidden?: boolean;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** Pass false when children holds a list. The sheet is then full height, without padding. */
  isScrollable?: boolean;
  /** Called on a tap outside, a drag down and the Android back button. */
  onClose: () => void;
  children: ReactNode;
}

/**
 * A sheet that is open while it is mounted. iOS presents one modal at a time, so render a
 * second sheet inside the first one's children, never beside it.
 */
export function BottomSheet({
  title,
  isTitleHidden,
  footer,
  isScrollable = true,
  onClose,
  children,
}: BottomSheetProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isLocked = use(LockScreenContext) !== null;
  const insets = useSafeAreaInsets();
  const { sheetStyle, scrimStyle, dragHandlers } = useSheetMotion(onClose);

  useEffect(() => Keyboard.dismiss(), []);

  return (
    <SheetWindow
      label={title}
      onRequestClose={isLocked ? BackHandler.exitApp : onClose}
    >
      <LockableWindow>
        <Animated.View style={[tw`absolute inset-0 bg-scrim`, scrimStyle]} />
        <KeyboardAvoidingView behavior="padding" style={tw`flex-1`}>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={() => onClose()}
            style={[
              isScrollable && tw`grow`,
              { minHeight: insets.top + MIN_TOP_GAP },
            ]}
          />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              tw.style(
                'w-full max-w-content self-center rounded-t-sheet border border-b-0 border-border bg-sheet',
                isScrollable ? 'shrink' : 'flex-1',
              ),
              { paddingBottom: insets.bottom },
              sheetStyle,
            ]}
          >
            <View {...dragHandlers} style={tw`gap-3 px-5 pb-3 pt-2.5`}>
              <View
                style={tw`h-[5px] w-10 self-center rounded-full bg-border`}
              />
              {!isTitleHidden && (
                <AppText role="heading" variant="heading">
                  {title}
                </AppText>
              )}
            </View>
            {isScrollable ? (
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                style={tw`grow-0`}
                contentContainerStyle={tw.style(
                  'gap-3 px-5',
                  footer ? 'pb-2' : 'pb-4',
                )}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {footer ? (
              <View style={tw`gap-2 px-5 pb-4 pt-2`}>{footer}</View>
            ) : null}
          </Animated.View>
        </KeyboardAvoidingView>
        <ToastHost />
      </LockableWindow>
      <PrivacyCover />
    </SheetWindow>
  );
}
