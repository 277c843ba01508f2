import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  IllustratedHeading,
  type IllustratedHeadingProps,
} from '../../components/headers/IllustratedHeading';
import { StackHeader } from '../../components/headers/StackHeader';
import { useTheme } from '../../themes/ThemeProvider';
import { AuthScreen } from './AuthScreen';

export interface NoticeScreenProps extends IllustratedHeadingProps {
  footer: ReactNode;
  onBack?: () => void;
  children?: ReactNode;
}

/** An illustrated explanation, with its next steps in children and footer. */
export function NoticeScreen({
  footer,
  onBack,
  children,
  ...headingProps
}: NoticeScreenProps) {
  const { tw } = useTheme();
  return (
    <AuthScreen
      header={onBack && <StackHeader onBack={onBack} />}
      footer={footer}
    >
      <View style={tw`grow`}>
        <View style={tw`grow`} />
        <IllustratedHeading {...headingProps} />
        <View style={tw`grow-2 gap-3 pt-5`}>{children}</View>
      </View>
    </AuthScreen>
  );
}
