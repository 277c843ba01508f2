import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { getAuthErrorMessage } from '../../i18n/auth-error-messages';
import { useTheme } from '../../themes/ThemeProvider';
import { PIN_LENGTH } from '../../utils/pins';
import { EntryStatus } from './EntryStatus';
import { Keypad } from './Keypad';
import { PinBoxes } from './PinBoxes';
import { useShake } from './useShake';

interface PinEntryProps {
  /** Called on the last digit. A string that it returns, or an error that it throws, is shown. */
  onSubmit: (pin: string) => unknown;
  /** Fills the keypad's cell to the left of 0. */
  renderExtraKey?: (showError: (message: string) => void) => ReactNode;
}

/** PIN boxes above a keypad. It fills the remaining height, and clears after each submission. */
export function PinEntry({ onSubmit, renderExtraKey }: PinEntryProps) {
  const { tw } = useTheme();
  const { shakeStyle, startShake } = useShake();
  const [digits, setDigits] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const isBusy = digits.length === PIN_LENGTH;

  function showError(message: string) {
    setErrorMessage(message);
    startShake();
  }

  async function submitPin(pin: string) {
    setErrorMessage(undefined);
    try {
      const result = await onSubmit(pin);
      if (typeof result === 'string') {
        showError(result);
      }
    } catch (error) {
      showError(getAuthErrorMessage(error));
    }
    setDigits('');
  }

  function changeDigits(nextDigits: string) {
    if (isBusy) {
      return;
    }
    setDigits(nextDigits);
    if (nextDigits.length === PIN_LENGTH) {
      submitPin(nextDigits);
    }
  }

  return (
    <View style={tw`max-h-140 grow justify-between`}>
      <View>
        <Animated.View style={shakeStyle}>
          <PinBoxes
            digitCount={digits.length}
            isRejected={Boolean(errorMessage) && digits === ''}
          />
        </Animated.View>
        <EntryStatus isBusy={isBusy} errorMessage={errorMessage} />
      </View>
      <Keypad
        extraKey={renderExtraKey?.(showError)}
        onDigit={digit => changeDigits(digits + digit)}
        onDelete={() => changeDigits(digits.slice(0, -1))}
      />
    </View>
  );
}
