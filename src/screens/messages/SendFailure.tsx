import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InlineButton } from '../../components/buttons/InlineButton';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import type { MessageChannel } from '../../redux/api/generated-api';
import { useTheme } from '../../themes/ThemeProvider';
import { MessageFootnote } from './MessageFootnote';

interface SendFailureProps {
  channel: MessageChannel;
  isRetrying?: boolean;
  /** Undefined hides Retry. */
  onRetry?: () => void;
  /** A further action, after Retry. */
  children?: ReactNode;
}

export function SendFailure({
  channel,
  isRetrying,
  onRetry,
  children,
}: SendFailureProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isReadOnly = useIsReadOnly();
  return (
    <View
      role="alert"
      aria-live="polite"
      style={tw`-mt-2.5 max-w-full flex-row items-center gap-4`}
    >
      <MessageFootnote
        icon={CircleAlert}
        color="dangerText"
        weight="semibold"
        text={t(`messaging.sendFailure.${channel}`)}
      />
      {onRetry && (
        <InlineButton
          isFootnote
          label={t('common.retry')}
          color="dangerText"
          isDisabled={isReadOnly || isRetrying}
          onPress={onRetry}
        />
      )}
      {children}
    </View>
  );
}
