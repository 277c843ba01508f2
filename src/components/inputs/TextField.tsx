import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { TEXT_STYLES } from '../../themes/typography';
import { Caption } from '../text/Caption';
import { FieldFrame, type FieldProps } from './FieldFrame';

export interface TextFieldProps
  extends
    FieldProps,
    Omit<TextInputProps, 'onChange' | 'onFocus' | 'onBlur' | 'style'> {
  value: string;
  onChange: (value: string) => void;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A filled text field. With multiline and maxLength it also shows a character count. */
export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  isDisabled,
  onChange,
  leading,
  trailing,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation();
  const { tw, colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { value, multiline, maxLength } = inputProps;
  const { fontFamily, fontSize } = TEXT_STYLES.body;

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      error={error}
    >
      <View
        style={tw.style(
          'rounded-field border-2 border-input bg-input',
          isFocused && 'border-primary',
          Boolean(error) && 'border-dangerText',
        )}
      >
        <View style={tw`flex-row items-center`}>
          {leading}
          <TextInput
            aria-label={label}
            readOnly={isDisabled}
            maxFontSizeMultiplier={2}
            keyboardAppearance={scheme}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.primaryText}
            textAlignVertical={multiline ? 'top' : 'center'}
            onChangeText={onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[
              tw.style(
                'flex-1 px-3.5',
                isDisabled ? 'text-textSecondary' : 'text-text',
                multiline ? 'max-h-48 min-h-22 py-3' : 'min-h-12.5 py-2',
              ),
              { fontFamily, fontSize },
            ]}
            {...inputProps}
          />
          {trailing}
        </View>
        {multiline && maxLength ? (
          <Caption style={tw`self-end px-3.5 pb-2.5`}>
            {t('common.characterCount', { length: value.length, maxLength })}
          </Caption>
        ) : null}
      </View>
    </FieldFrame>
  );
}
