import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { useIsShortWindow } from '../../themes/useIsShortWindow';
import { PIN_LENGTH } from '../../utils/pins';

interface PinBoxesProps {
  digitCount: number;
  isRejected: boolean;
}

export function PinBoxes({ digitCount, isRejected }: PinBoxesProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isShortWindow = useIsShortWindow();
  return (
    <View
      accessible
      role="img"
      aria-label={t('auth.pin.progress', { digitCount, length: PIN_LENGTH })}
      style={tw`flex-row justify-center gap-2`}
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          style={tw.style(
            'max-w-12.5 flex-1 items-center justify-center rounded-field border-2 border-input bg-input',
            isShortWindow ? 'h-12' : 'h-15',
            index === digitCount && 'border-primary',
            isRejected && 'border-dangerText',
          )}
        >
          {index < digitCount && (
            <View style={tw`h-3.5 w-3.5 rounded-full bg-text`} />
          )}
        </View>
      ))}
    </View>
  );
}
