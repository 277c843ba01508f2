import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../i18n/error-messages';
import { getErrorCode, SERVER_UNREACHABLE } from '../../utils/api-errors';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps) {
  const { t } = useTranslation();
  const isUnreachable = getErrorCode(error) === SERVER_UNREACHABLE;
  return (
    <EmptyState
      tone="neutral"
      icon={isUnreachable ? CloudOff : CircleAlert}
      title={t(isUnreachable ? 'common.cannotConnect' : 'common.cannotLoad')}
      description={
        isUnreachable ? t('common.checkConnection') : getErrorMessage(error)
      }
      isCompact={isCompact}
      action={{
        label: t('common.tryAgain'),
        icon: RotateCw,
        variant: 'secondary',
        onPress: onRetry,
      }}
    />
  );
}
