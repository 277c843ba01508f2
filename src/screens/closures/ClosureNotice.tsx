import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { Banner } from '../../components/feedback/Banner';
import { useToday } from '../../hooks/useToday';
import { useClosureText } from './useClosureText';
import { useUpcomingClosures } from './useUpcomingClosures';

/** The current or next closure. Renders nothing without one. */
export function ClosureNotice() {
  const today = useToday();
  const { formatClosureNotice } = useClosureText();
  const [closure] = useUpcomingClosures();
  if (!closure) {
    return null;
  }
  return (
    <Banner
      tone={closure.startsOn <= today ? 'warning' : 'info'}
      icon={CalendarOff}
      title={formatClosureNotice(closure)}
      message={closure.reason ?? undefined}
    />
  );
}
