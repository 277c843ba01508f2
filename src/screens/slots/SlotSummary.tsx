import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SubjectIcon } from '../../components/images/SubjectIcon';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { Caption } from '../../components/text/Caption';
import type { SlotSeatsSchema } from '../../redux/api/generated-api';
import { useTheme } from '../../themes/ThemeProvider';
import { SeatBar } from './SeatBar';
import { useSlotFormats } from './useSlotFormats';

export function SlotSummary({ slot }: { slot: SlotSeatsSchema }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatSlotTime } = useSlotFormats();
  return (
    <>
      <View style={tw`flex-row items-center gap-3`}>
        <SubjectIcon subject={slot.subject} />
        <View style={tw`flex-1`}>
          <AppText role="heading" variant="title">
            {slot.subject}
          </AppText>
          <Caption>{formatSlotTime(slot)}</Caption>
        </View>
      </View>
      <Card>
        <View
          style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}
        >
          <AppText weight="semibold">
            {t('schedule.slots.seatsTaken', {
              enrolledCount: slot.enrolledCount,
              count: slot.capacity,
            })}
          </AppText>
          <Caption>
            {slot.availableSeatCount === 0
              ? t('schedule.full')
              : t('schedule.slots.seatsFree', {
                  count: slot.availableSeatCount,
                })}
          </Caption>
        </View>
        <SeatBar slot={slot} />
      </Card>
    </>
  );
}
