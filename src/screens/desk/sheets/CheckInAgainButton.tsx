import LogIn from 'lucide-react-native/icons/log-in';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { canCheckInAgain } from '../desk-entries';
import { useAttendanceActions } from '../useAttendanceActions';
import type { SheetContentProps } from './sheet-props';

/** Ends the current visit and opens another. Renders nothing where that is not offered. */
export function CheckInAgainButton({ entry, now, onDone }: SheetContentProps) {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const { checkIn } = useAttendanceActions(onDone);
  if (!canCheckInAgain(entry, now)) {
    return null;
  }
  return (
    <Button
      isCompact
      variant="text"
      icon={LogIn}
      label={t('desk.actions.checkInAgain')}
      isDisabled={isReadOnly}
      onPress={() => checkIn(entry)}
    />
  );
}
