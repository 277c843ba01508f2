import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StackHeader } from '../../components/headers/StackHeader';
import { useTheme } from '../../themes/ThemeProvider';

const STEP_NUMBERS = [1, 2, 3];

interface SignInHeaderProps {
  stepNumber: number;
  onBack: () => void;
}

export function SignInHeader({ stepNumber, onBack }: SignInHeaderProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <StackHeader
      onBack={onBack}
      center={
        <View
          accessible
          role="img"
          aria-label={t('auth.step', {
            stepNumber,
            stepCount: STEP_NUMBERS.length,
          })}
          style={tw`flex-row gap-2`}
        >
          {STEP_NUMBERS.map(barNumber => (
            <View
              key={barNumber}
              style={tw.style(
                'h-[5px] w-10.5 rounded-full',
                barNumber <= stepNumber ? 'bg-primary' : 'bg-border',
              )}
            />
          ))}
        </View>
      }
    />
  );
}
