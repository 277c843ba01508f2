import CarFront from 'lucide-react-native/icons/car-front';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { ButtonRow } from '../../components/buttons/ButtonRow';
import { Caption } from '../../components/text/Caption';
import { useFormats } from '../../hooks/useFormats';
import type { AttendanceSchema } from '../../redux/api/generated-api';
import { getFirstName } from '../../utils/names';
import { isOpenVisit, isPickupUnconfirmed } from '../../utils/visits';
import { ContactDeskButton } from './ContactDeskButton';
import { SignalStatus } from './SignalStatus';
import { getSignalWindowStart, type KidSummary } from './kids';
import type { SignalSender } from './useSignalSender';

const SIGNAL_BUTTONS = [
  { signal: 'late', variant: 'secondary', icon: Clock },
  { signal: 'arrived', variant: 'primary', icon: CarFront },
] as const;

export interface PickupActionsProps {
  kid: KidSummary;
  sender: SignalSender;
}

export function PickupActions({ kid, sender }: PickupActionsProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormats();
  const attendance = kid.currentAttendance;
  const name = getFirstName(kid.student.name);

  function describeSignalWindow({ status, slot }: AttendanceSchema) {
    if (status === 'expected') {
      return t('kids.signal.opensAfterCheckIn', { name });
    }
    return slot
      ? t('kids.signal.opensAt', {
          time: formatTime(getSignalWindowStart(slot)),
        })
      : t('kids.signal.opensWhenReady', { name });
  }

  if (attendance && isPickupUnconfirmed(attendance)) {
    return <ContactDeskButton />;
  }
  if (
    !attendance ||
    !(isOpenVisit(attendance) || attendance.status === 'expected')
  ) {
    return null;
  }
  const isEnabled = sender.isEnabled(attendance);
  return (
    <>
      <ButtonRow>
        {SIGNAL_BUTTONS.map(({ signal, variant, icon }) => (
          <Button
            key={signal}
            variant={variant}
            icon={icon}
            label={t(`kids.signal.${signal}`)}
            isCompact={!isEnabled}
            isDisabled={!isEnabled}
            isBusy={isEnabled && sender.pendingSignal === signal}
            onPress={() => sender.sendSignal(signal)}
          />
        ))}
      </ButtonRow>
      {isEnabled ? (
        <SignalStatus attendance={attendance} sender={sender} />
      ) : (
        <Caption isCentered>{describeSignalWindow(attendance)}</Caption>
      )}
    </>
  );
}
