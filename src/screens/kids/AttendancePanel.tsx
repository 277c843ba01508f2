import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  FadeIn,
  LayoutAnimationConfig,
} from 'react-native-reanimated';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { AppText } from '../../components/text/AppText';
import { Caption } from '../../components/text/Caption';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type {
  AttendanceSchema,
  AttendanceSlotSchema,
} from '../../redux/api/generated-api';
import { useTheme } from '../../themes/ThemeProvider';
import { TONES } from '../../themes/colors';
import { ANIMATION_DURATION_MS } from '../../themes/metrics';
import { MINUTE_MS } from '../../utils/dates';
import { getFirstName } from '../../utils/names';
import { StatusPanel } from './StatusPanel';
import { useAttendanceLabels } from './useAttendanceLabels';

function SlotProgress({ slot }: { slot: AttendanceSlotSchema }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const now = useCurrentTime();
  const start = Date.parse(slot.startsAt);
  const end = Date.parse(slot.endsAt);
  const countMinutesUntil = (instant: number) =>
    Math.ceil((instant - now) / MINUTE_MS);

  function describeProgress() {
    if (now < start) {
      return t('kids.progress.startsIn', { minutes: countMinutesUntil(start) });
    }
    return now < end
      ? t('kids.progress.left', { minutes: countMinutesUntil(end) })
      : t('kids.progress.ended');
  }

  return (
    <View style={tw`flex-row items-center gap-3`}>
      <View style={tw`min-w-12 flex-1`}>
        <ProgressBar fraction={(now - start) / (end - start)} />
      </View>
      <Caption color="primaryText" style={tw`shrink`}>
        {describeProgress()}
      </Caption>
    </View>
  );
}

interface AttendancePanelProps {
  attendance: AttendanceSchema;
  /** Removes the color and the countdown, which would make the status look live. */
  isStale: boolean;
}

export function AttendancePanel({ attendance, isStale }: AttendancePanelProps) {
  const { t } = useTranslation();
  const label = useAttendanceLabels().describeStatus(attendance);
  const tone = isStale ? 'neutral' : label.tone;
  const { status, slot, note, noteAuthorName } = attendance;
  return (
    <LayoutAnimationConfig skipEntering>
      <Animated.View
        key={status}
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
      >
        <StatusPanel {...label} tone={tone}>
          {status === 'checked_in' && slot && !isStale && (
            <SlotProgress slot={slot} />
          )}
          {note ? <AppText>{note}</AppText> : null}
          {noteAuthorName ? (
            <Caption color={TONES[tone].text}>
              {t('kids.noteFrom', { name: getFirstName(noteAuthorName) })}
            </Caption>
          ) : null}
        </StatusPanel>
      </Animated.View>
    </LayoutAnimationConfig>
  );
}
