import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/text/AppText';
import { Caption } from '../../components/text/Caption';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import { useTheme } from '../../themes/ThemeProvider';
import { AttendancePanel } from './AttendancePanel';
import { StaleStatusNotice } from './StaleStatusNotice';
import { StatusPanel } from './StatusPanel';
import { getAttendanceKey, type KidSummary } from './kids';
import { useAttendanceLabels } from './useAttendanceLabels';

function NoSessionPanel({ nextSlot }: Pick<KidSummary, 'nextSlot'>) {
  const { t } = useTranslation();
  const { formatDateFrom, getLocalDate } = useFormats();
  const { describeSlot } = useAttendanceLabels();
  const today = useToday();
  return (
    <StatusPanel tone="neutral" icon={CalendarDays} title={t('kids.noSession')}>
      {nextSlot ? (
        <View>
          <AppText>
            {t('kids.nextSession', {
              date: formatDateFrom(
                getLocalDate(nextSlot.startsAt),
                today,
                'weekdayLong',
              ),
            })}
          </AppText>
          <Caption>{describeSlot(nextSlot)}</Caption>
        </View>
      ) : (
        <Caption>{t('kids.noNextSession')}</Caption>
      )}
    </StatusPanel>
  );
}

/** Each of a kid's sessions and visits today. Where there are several, each names its slot. */
export function DayPanels({ kid }: { kid: KidSummary }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { describeSlot } = useAttendanceLabels();
  return (
    <>
      {kid.staleSince !== null && (
        <StaleStatusNotice staleSince={kid.staleSince} />
      )}
      {kid.attendances.length === 0 && (
        <NoSessionPanel nextSlot={kid.nextSlot} />
      )}
      {kid.attendances.map(attendance => (
        <View key={getAttendanceKey(attendance)} style={tw`gap-1.5`}>
          {kid.attendances.length > 1 && (
            <Caption weight="semibold">{describeSlot(attendance.slot)}</Caption>
          )}
          <AttendancePanel
            attendance={attendance}
            isStale={kid.staleSince !== null}
          />
        </View>
      ))}
      {kid.otherSlots.map(slot => (
        <Caption key={slot.id}>
          {t('kids.alsoToday', { session: describeSlot(slot) })}
        </Caption>
      ))}
    </>
  );
}
