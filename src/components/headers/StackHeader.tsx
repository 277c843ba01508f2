import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { IconButton } from '../buttons/IconButton';
import { AppText } from '../text/AppText';
import { Caption } from '../text/Caption';

export interface StackHeaderProps {
  title?: string;
  subtitle?: string;
  /** Shown in place of a title, such as a progress indicator. */
  center?: ReactNode;
  trailing?: ReactNode;
  onBack?: () => void;
}

export function StackHeader({
  title,
  subtitle,
  center,
  trailing,
  onBack,
}: StackHeaderProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  return (
    <View style={tw`min-h-target flex-row items-center gap-1`}>
      <View style={tw`min-w-10 grow basis-0 items-start`}>
        <View style={tw`-ml-2.5`}>
          {onBack && (
            <IconButton
              icon={ChevronLeft}
              label={t('common.back')}
              onPress={onBack}
            />
          )}
        </View>
      </View>
      <View
        style={tw.style(
          'shrink items-center',
          Boolean(trailing) && 'max-w-[58%]',
        )}
      >
        {title ? (
          <AppText
            role="heading"
            variant="heading"
            isCentered
            numberOfLines={2}
          >
            {title}
          </AppText>
        ) : null}
        {subtitle ? <Caption numberOfLines={1}>{subtitle}</Caption> : null}
        {center}
      </View>
      <View style={tw`min-w-10 grow basis-0 flex-row justify-end`}>
        {trailing}
      </View>
    </View>
  );
}
