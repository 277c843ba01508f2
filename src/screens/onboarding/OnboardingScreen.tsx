import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useTheme } from '../../themes/ThemeProvider';
import { AuthScreen } from '../auth/AuthScreen';

interface OnboardingScreenProps {
  acceptLabel: string;
  onAccept: () => Promise<void>;
  onSkip: () => void;
  children: ReactNode;
}

export function OnboardingScreen({
  acceptLabel,
  onAccept,
  onSkip,
  children,
}: OnboardingScreenProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [handleAccept, isAccepting] = useAsyncAction(onAccept);
  return (
    <AuthScreen
      footer={
        <>
          <Button
            label={acceptLabel}
            isBusy={isAccepting}
            onPress={handleAccept}
          />
          <Button
            isCompact
            variant="text"
            label={t('settings.onboarding.skip')}
            onPress={onSkip}
          />
        </>
      }
    >
      <View style={tw`grow justify-center gap-3`}>{children}</View>
    </AuthScreen>
  );
}
