import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/layout/Card';
import { RadioRow } from '../../components/lists/RadioRow';
import type { SlotSeatsSchema } from '../../redux/api/generated-api';
import { useTheme } from '../../themes/ThemeProvider';
import { SeatBadge } from '../slots/SeatBadge';
import { useSlotFormats } from '../slots/useSlotFormats';

const MAX_UNCOLLAPSED_OPTION_COUNT = 5;

interface SwitchOptionsProps {
  slots: SlotSeatsSchema[];
  /** A long list shows only this subject's slots until it is expanded. */
  subject: string;
  value: string;
  onChange: (slotId: string) => void;
}

export function SwitchOptions({
  slots,
  subject,
  value,
  onChange,
}: SwitchOptionsProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatSlotDay, formatSlotSummary } = useSlotFormats();
  const [isExpanded, setIsExpanded] = useState(false);
  const hasSameSubject = (slot: SlotSeatsSchema) =>
    slot.subject.toLowerCase() === subject.toLowerCase();
  const isCollapsed =
    !isExpanded &&
    slots.length > MAX_UNCOLLAPSED_OPTION_COUNT &&
    slots.some(hasSameSubject);
  const visibleSlots = isCollapsed
    ? slots.filter(slot => hasSameSubject(slot) || slot.id === value)
    : slots;

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('schedule.switch.options')}
        style={tw`gap-3`}
      >
        {visibleSlots.map(slot => (
          <Card
            key={slot.id}
            style={
              slot.id === value
                ? tw`border-2 border-primary px-[15px] py-[3px]`
                : tw`px-4 py-1`
            }
          >
            <RadioRow
              title={formatSlotDay(slot)}
              subtitle={formatSlotSummary(slot)}
              badge={<SeatBadge availableSeatCount={slot.availableSeatCount} />}
              isSelected={slot.id === value}
              onPress={() => onChange(slot.id)}
            />
          </Card>
        ))}
      </View>
      {visibleSlots.length < slots.length && (
        <Button
          isCompact
          variant="text"
          label={t('schedule.switch.showOtherSubjects')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
