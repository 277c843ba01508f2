import { View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { Button, type ButtonProps } from '../buttons/Button';
import {
  IllustratedHeading,
  type IllustratedHeadingProps,
} from '../headers/IllustratedHeading';

interface EmptyStateProps extends IllustratedHeadingProps {
  action?: ButtonProps;
}

export function EmptyState({ action, ...headingProps }: EmptyStateProps) {
  const { tw } = useTheme();
  return (
    <View
      style={tw.style(
        'items-center justify-center gap-4',
        headingProps.isCompact ? 'py-5' : 'grow pb-20 pt-10',
      )}
    >
      <IllustratedHeading {...headingProps} />
      {action && <Button style={tw`min-w-52`} {...action} />}
    </View>
  );
}
