import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../themes/ThemeProvider';
import { useRefreshControl } from './useRefreshControl';

const MIN_TOP_PADDING = 8;

export interface ScreenProps {
  header?: ReactNode;
  /** Stays in view between the header and the content: banners, search, filters. */
  pinnedContent?: ReactNode;
  /** Stays in view at the bottom, above the keyboard: the main button or a composer. */
  footer?: ReactNode;
  /** Pass false when children is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  /** Uses a tablet's whole width, and not a centered column. */
  isFullWidth?: boolean;
  hasTabBar?: boolean;
  onRefresh?: () => unknown;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  header,
  pinnedContent,
  footer,
  isScrollable = true,
  isFullWidth,
  hasTabBar,
  onRefresh,
  scrollRef,
  children,
}: ScreenProps) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const column = tw.style(
    'w-full self-center',
    !isFullWidth && 'max-w-content',
  );
  const safeAreaPadding = {
    paddingTop: Math.max(insets.top, MIN_TOP_PADDING),
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };

  return (
    <View style={[tw`flex-1 bg-background`, safeAreaPadding]}>
      {/* An edge-to-edge Android window is not resized for the keyboard, so both platforms pad. */}
      <KeyboardAvoidingView behavior="padding" style={tw`flex-1`}>
        <View style={[column, tw`gap-3 px-5 pb-3 pt-2`]}>
          {header}
          {pinnedContent}
        </View>
        {isScrollable ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            style={tw`flex-1`}
            contentContainerStyle={[
              column,
              tw.style('grow gap-3 px-5', hasTabBar ? 'pb-11' : 'pb-5'),
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[column, tw`flex-1`]}>{children}</View>
        )}
        {footer ? (
          <View style={[column, tw`gap-2 px-5 pb-4 pt-2`]}>{footer}</View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}
