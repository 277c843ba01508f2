import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { useTheme } from '../../themes/ThemeProvider';
import { FONT_FAMILIES } from '../../themes/typography';

const CODE_LENGTH = 6;

interface CodeBoxesProps {
  inputRef: RefObject<OtpInputRef | null>;
  isRejected: boolean;
  onChange: (digits: string) => void;
  onFilled: (code: string) => void;
}

/** Boxes over the system's number pad, with SMS autofill and paste. */
export function CodeBoxes({
  inputRef,
  isRejected,
  onChange,
  onFilled,
}: CodeBoxesProps) {
  const { t } = useTranslation();
  const { tw, colors, scheme } = useTheme();
  return (
    <OtpInput
      ref={inputRef}
      numberOfDigits={CODE_LENGTH}
      hideStick
      focusColor={isRejected ? colors.dangerText : colors.primary}
      onTextChange={onChange}
      onFilled={onFilled}
      textProps={{ maxFontSizeMultiplier: 1.3 }}
      textInputProps={{
        'aria-label': t('auth.code.label'),
        keyboardAppearance: scheme,
        // Pasted text can have spaces or words around the digits.
        maxLength: undefined,
        onChangeText: text =>
          inputRef.current?.setValue(text.replace(/\D/g, '')),
      }}
      theme={{
        containerStyle: tw`justify-center gap-2`,
        pinCodeContainerStyle: tw.style(
          'h-15 max-w-12.5 flex-1 rounded-field border-2 bg-input',
          isRejected ? 'border-dangerText' : 'border-input',
        ),
        pinCodeTextStyle: tw.style('text-[24px] text-text', {
          fontFamily: FONT_FAMILIES.semibold,
        }),
      }}
    />
  );
}
