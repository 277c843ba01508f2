import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/details';
import { DetailLine } from './DetailLine';

interface StatusLineProps {
  text: string;
  isPending: boolean;
  isFlagged: boolean;
  numberOfLines?: number;
}

/** A student's status, marked while the server has not confirmed it. */
export function StatusLine({
  text,
  isPending,
  isFlagged,
  numberOfLines,
}: StatusLineProps) {
  const { t } = useTranslation();
  const syncTone = isPending ? 'warning' : 'neutral';
  return (
    <DetailLine
      text={joinDetails(text, isPending && t('desk.status.pending'))}
      icon={isPending ? CloudUpload : undefined}
      tone={isFlagged ? 'danger' : syncTone}
      numberOfLines={numberOfLines}
    />
  );
}
