import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { AppText } from '../text/AppText';
import { Caption } from '../text/Caption';
import { ErrorText } from '../text/ErrorText';

export interface FieldProps {
  label: string;
  /** Keeps label for screen readers only, where the screen's title already names the field. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  isDisabled?: boolean;
}

/** The label above an input, and its error or hint below. */
export function FieldFrame({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }) {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-1.5`}>
      {!isLabelHidden && (
        <AppText variant="caption" weight="semibold">
          {label}
        </AppText>
      )}
      {children}
      <ErrorText message={error} />
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </View>
  );
}
