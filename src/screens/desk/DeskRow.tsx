import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { AppPressable } from '../../components/buttons/AppPressable';
import { ButtonSurface } from '../../components/buttons/ButtonSurface';
import { Avatar } from '../../components/images/Avatar';
import { AppText } from '../../components/text/AppText';
import { useTheme } from '../../themes/ThemeProvider';
import { useWindowSize } from '../../themes/useWindowSize';
import { DetailLine } from './DetailLine';
import { StatusLine } from './StatusLine';
import { isWaiting, type DeskEntry } from './desk-entries';
import { useEntryTexts } from './useEntryTexts';
import { useStatusFade } from './useStatusFade';

interface DeskRowProps extends DeskEntry {
  isReadOnly: boolean;
  onPress: (entry: DeskEntry) => void;
  onLongPress: (entry: DeskEntry) => void;
}

export function getPrimaryAction(entry: DeskEntry) {
  if (entry.status === 'here') {
    return 'checkOut';
  }
  return isWaiting(entry) ? 'pickup' : 'checkIn';
}

/** Memoized on the fields of its entry, so that a check-in re-renders no other row. */
export const DeskRow = memo(function DeskRowContent({
  isReadOnly,
  onPress,
  onLongPress,
  ...entry
}: DeskRowProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isNarrow } = useWindowSize();
  const { describeForDesk, describeIdentity } = useEntryTexts();
  const { student, status, isPending } = entry;
  const action = getPrimaryAction(entry);
  const fadeStyle = useStatusFade(student.id, action);
  const isDisabled = isReadOnly && action === 'checkIn';
  const isArrivalLikely =
    action === 'checkIn' && status !== 'pickedUp' && status !== 'absent';

  return (
    <AppPressable
      disabled={isDisabled}
      onPress={() => onPress(entry)}
      onLongPress={() => onLongPress(entry)}
      accessibilityActions={[
        { name: 'longpress', label: t('desk.moreActions') },
      ]}
      onAccessibilityAction={() => onLongPress(entry)}
      style={tw`min-h-[68px] flex-row items-center gap-3 py-2.5`}
    >
      {!isNarrow && <Avatar name={student.name} size={48} />}
      <View style={tw`-mr-1.5 flex-1`}>
        <AppText variant={isNarrow ? 'body' : 'heading'} weight="semibold">
          {student.name}
        </AppText>
        {student.hasNamesake && <DetailLine text={describeIdentity(student)} />}
        <StatusLine
          text={describeForDesk(entry)}
          isPending={isPending}
          isFlagged={status === 'unconfirmed'}
          numberOfLines={1}
        />
        {student.pickupRestriction ? (
          <DetailLine
            tone="danger"
            icon={ShieldAlert}
            text={t('desk.safety.restriction')}
            numberOfLines={1}
          />
        ) : null}
        {student.healthNote ? (
          <DetailLine
            tone="danger"
            icon={HeartPulse}
            text={student.healthNote}
            numberOfLines={2}
          />
        ) : null}
      </View>
      <Animated.View style={[tw`min-w-26`, fadeStyle]}>
        <ButtonSurface
          isCompact
          label={t(`desk.rowActions.${action}`)}
          variant={isArrivalLikely ? 'primary' : 'secondary'}
          isDisabled={isDisabled}
        />
      </Animated.View>
    </AppPressable>
  );
});
