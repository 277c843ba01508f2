import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { useIsShortWindow } from '../../themes/useIsShortWindow';
import { AppPressable } from '../buttons/AppPressable';
import { Icon } from '../images/Icon';
import { AppText } from '../text/AppText';

const DIGIT_ROWS = ['123', '456', '789'];
// A tablet in landscape, at 768, has room for the round keys.
const COMPACT_KEYS_MAX_WINDOW_HEIGHT = 760;

interface KeypadProps {
  onDigit: (digit: string) => void;
  onDelete: () => void;
  /** Fills the cell to the left of 0. */
  extraKey?: ReactNode;
}

export function Keypad({ onDigit, onDelete, extraKey }: KeypadProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isShortWindow = useIsShortWindow(COMPACT_KEYS_MAX_WINDOW_HEIGHT);
  const rowStyle = tw.style(
    'flex-row justify-center',
    isShortWindow ? 'gap-3' : 'gap-6.5',
  );
  const keyStyle = tw.style(
    'w-19 items-center justify-center rounded-full',
    isShortWindow ? 'h-14' : 'h-19',
  );

  function renderDigitKey(digit: string) {
    return (
      <AppPressable
        key={digit}
        onPress={() => onDigit(digit)}
        style={[keyStyle, tw`bg-input`]}
      >
        <AppText
          weight="medium"
          maxFontSizeMultiplier={1.3}
          style={tw`text-[28px] leading-9`}
        >
          {digit}
        </AppText>
      </AppPressable>
    );
  }

  return (
    <View style={tw.style(isShortWindow ? 'gap-2' : 'gap-3')}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={rowStyle}>
          {Array.from(digits, renderDigitKey)}
        </View>
      ))}
      <View style={rowStyle}>
        <View style={keyStyle}>{extraKey}</View>
        {renderDigitKey('0')}
        <AppPressable
          aria-label={t('auth.pin.deleteDigit')}
          onPress={() => onDelete()}
          style={keyStyle}
        >
          <Icon icon={Delete} size={28} />
        </AppPressable>
      </View>
    </View>
  );
}
