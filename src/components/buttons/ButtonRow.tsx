import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';

// Less than 100, which leaves room for the gaps.
const SHARED_WIDTH_PERCENT = 90;

/** Buttons side by side. They stack when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const { tw } = useTheme();
  const minWidth =
    `${SHARED_WIDTH_PERCENT / Children.toArray(children).length}%` as const;
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {Children.map(children, button =>
        button ? (
          <View style={[tw`max-w-full grow`, { minWidth }]}>{button}</View>
        ) : null,
      )}
    </View>
  );
}
