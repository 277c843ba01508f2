import CarFront from 'lucide-react-native/icons/car-front';
import Clock from 'lucide-react-native/icons/clock';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { AppPressable } from '../../components/buttons/AppPressable';
import { Badge, type BadgeProps } from '../../components/feedback/Badge';
import { Avatar } from '../../components/images/Avatar';
import { AppText } from '../../components/text/AppText';
import { useTheme } from '../../themes/ThemeProvider';
import { useWindowSize } from '../../themes/useWindowSize';
import { MINUTE_MS } from '../../utils/dates';
import { CallButton } from '../desk/CallButton';
import { DetailLine } from '../desk/DetailLine';
import { StatusLine } from '../desk/StatusLine';
import {
  getParentSignal,
  hasUnfinishedVisit,
  isFamilyUnreached,
  listContactableGuardians,
  type DeskEntry,
} from '../desk/desk-entries';
import { useEntryTexts } from '../desk/useEntryTexts';
import { useStatusFade } from '../desk/useStatusFade';

const LONG_WAIT_MS = 15 * MINUTE_MS;

interface BoardRowProps extends DeskEntry {
  now: number;
  onPress: (entry: DeskEntry) => void;
}

function isWaitLong({ status, attendance }: DeskEntry, now: number): boolean {
  const readyAt = status === 'ready' && attendance?.checkOutAt;
  return readyAt ? now - Date.parse(readyAt) > LONG_WAIT_MS : false;
}

/** Returns the most urgent badge. The student's sheet shows all of them. */
function useBoardBadge(entry: DeskEntry, now: number): BadgeProps | undefined {
  const { t } = useTranslation();
  const { formatElapsedTime } = useEntryTexts();
  const { student, attendance, status } = entry;
  const signal = getParentSignal(entry);
  if (signal === 'arrived') {
    return {
      tone: 'info',
      icon: CarFront,
      label: t('desk.signals.arrived.badge'),
    };
  }
  if (signal === 'late') {
    return { tone: 'danger', icon: Clock, label: t('desk.signals.late.badge') };
  }
  if (status === 'late' && attendance?.slot) {
    const duration = formatElapsedTime(attendance.slot.startsAt, now);
    const hasSlotEnded = Date.parse(attendance.slot.endsAt) <= now;
    return {
      tone: 'danger',
      label: hasSlotEnded
        ? t('desk.status.noCheckIn')
        : t('desk.status.lateBy', { duration }),
    };
  }
  if (!hasUnfinishedVisit(entry)) {
    return undefined;
  }
  if (student.pickupRestriction) {
    return {
      tone: 'danger',
      icon: ShieldAlert,
      label: t('desk.safety.restrictionBadge'),
    };
  }
  if (student.healthNote) {
    return {
      tone: 'danger',
      icon: HeartPulse,
      label: t('desk.safety.healthBadge'),
    };
  }
  return undefined;
}

/** Memoized on the fields of its entry, so that a live update re-renders no other row. */
export const BoardRow = memo(function BoardRowContent({
  now,
  onPress,
  ...entry
}: BoardRowProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isNarrow } = useWindowSize();
  const { describeForBoard, describeIdentity } = useEntryTexts();
  const badge = useBoardBadge(entry, now);
  const { student, status, isPending } = entry;
  const fadeStyle = useStatusFade(
    student.id,
    `${status}/${getParentSignal(entry)}`,
  );
  const isUnreached = isFamilyUnreached(entry);
  const needsCall = isUnreached || status === 'unconfirmed';
  const [guardian] = listContactableGuardians(student);

  return (
    <Animated.View style={[tw`flex-row items-center gap-2`, fadeStyle]}>
      <AppPressable
        onPress={() => onPress(entry)}
        style={tw`flex-1 flex-row items-center gap-3 py-2.5`}
      >
        {!isNarrow && <Avatar name={student.name} size={40} />}
        {/* The badge wraps by the width of the row, which on a tablet is a third of the window. */}
        <View
          style={tw`flex-1 flex-row flex-wrap items-center justify-between gap-1`}
        >
          <View style={tw`max-w-full`}>
            <AppText weight="semibold">{student.name}</AppText>
            {student.hasNamesake && (
              <DetailLine text={describeIdentity(student)} />
            )}
            <StatusLine
              text={describeForBoard(entry, now)}
              isPending={isPending}
              isFlagged={status === 'unconfirmed' || isWaitLong(entry, now)}
            />
            {isUnreached && (
              <DetailLine tone="danger" text={t('desk.status.notReached')} />
            )}
          </View>
          {badge && <Badge {...badge} />}
        </View>
      </AppPressable>
      {needsCall && guardian && (
        <CallButton name={guardian.name} phone={guardian.phone} />
      )}
    </Animated.View>
  );
});
