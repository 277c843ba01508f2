import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../themes/ThemeProvider';
import { AppPressable } from '../buttons/AppPressable';
import { Icon } from '../images/Icon';
import { AppText } from '../text/AppText';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  icon?: LucideIcon;
  renderSheet: (closeSheet: () => void) => ReactNode;
}

/** A field that shows its value and opens a sheet to change it. */
export function PickerField({
  valueText,
  icon,
  renderSheet,
  ...fieldProps
}: PickerFieldProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { label, error, isDisabled } = fieldProps;
  const text = valueText ?? t('common.choose');

  return (
    <FieldFrame {...fieldProps}>
      <AppPressable
        aria-label={`${label}: ${text}`}
        disabled={isDisabled}
        onPress={() => setIsSheetOpen(true)}
        style={tw.style(
          'min-h-control flex-row items-center gap-3 rounded-field border-2 bg-input px-3.5 py-2',
          error ? 'border-dangerText' : 'border-input',
        )}
      >
        {icon && <Icon icon={icon} />}
        <AppText
          color={valueText && !isDisabled ? 'text' : 'textSecondary'}
          style={tw`flex-1`}
        >
          {text}
        </AppText>
        <Icon icon={ChevronDown} color="textSecondary" />
      </AppPressable>
      {isSheetOpen && renderSheet(() => setIsSheetOpen(false))}
    </FieldFrame>
  );
}
