import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { useTheme } from '../../themes/ThemeProvider';
import { TEXT_STYLES } from '../../themes/typography';

interface MessageInputProps {
  label: string;
  value: string;
  maxLength: number;
  isDisabled: boolean;
  onChange: (value: string) => void;
}

/** A pill-shaped field that grows with its text, up to five lines. */
export function MessageInput({
  label,
  value,
  maxLength,
  isDisabled,
  onChange,
}: MessageInputProps) {
  const { tw, colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={tw.style(
        'max-h-34 flex-1 overflow-hidden rounded-3xl border-2 bg-input',
        isFocused ? 'border-primary' : 'border-input',
      )}
    >
      {/* This invisible copy sets the height, so that the field also fits a wrapped label. */}
      <AppText aria-hidden style={tw`px-3.5 py-[11px] opacity-0`}>
        {`${value || label} `}
      </AppText>
      <TextInput
        multiline
        aria-label={label}
        placeholder={label}
        value={value}
        maxLength={maxLength}
        maxFontSizeMultiplier={2}
        readOnly={isDisabled}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primaryText}
        textAlignVertical="top"
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          TEXT_STYLES.body,
          tw`absolute inset-0 px-3.5 py-[11px] text-text`,
        ]}
      />
    </View>
  );
}
