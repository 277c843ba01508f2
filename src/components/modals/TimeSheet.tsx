import moment from 'moment-timezone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateFormats } from '../../i18n/useDateFormats';
import { useTheme } from '../../themes/ThemeProvider';
import { TIME_FORMAT } from '../../utils/dates';
import { Button } from '../buttons/Button';
import { Chip } from '../buttons/Chip';
import { ChipSelect, type ChipOption } from '../inputs/ChipSelect';
import { FieldFrame } from '../inputs/FieldFrame';
import { AppText } from '../text/AppText';
import { BottomSheet } from './BottomSheet';

const NOON_HOUR = 12;
const HOUR_OPTIONS = Array.from({ length: 12 }, (_, index) => ({
  value: (index + 1) % NOON_HOUR,
  label: String(index + 1),
}));
const MINUTE_OPTIONS = Array.from({ length: 12 }, (_, index) => ({
  value: index * 5,
  label: `:${String(index * 5).padStart(2, '0')}`,
}));

interface TimeSheetProps {
  title: string;
  initialTime: string;
  onChange: (time: string) => void;
  onClose: () => void;
}

export function TimeSheet({
  title,
  initialTime,
  onChange,
  onClose,
}: TimeSheetProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { formatLocalTime } = useDateFormats();
  const initialMoment = moment.utc(initialTime, TIME_FORMAT);
  const [hour, setHour] = useState(initialMoment.hour() % NOON_HOUR);
  const [minute, setMinute] = useState(initialMoment.minute());
  const [hourOffset, setHourOffset] = useState(
    initialMoment.hour() < NOON_HOUR ? 0 : NOON_HOUR,
  );
  const time = moment
    .utc({ hour: hour + hourOffset, minute })
    .format(TIME_FORMAT);

  function confirmTime() {
    onChange(time);
    onClose();
  }

  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={confirmTime} />}
    >
      <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
        <AppText variant="display">{formatLocalTime(time)}</AppText>
        <ChipSelect
          isWrapping
          options={[
            { value: 0, label: t('common.am') },
            { value: NOON_HOUR, label: t('common.pm') },
          ]}
          value={hourOffset}
          onChange={setHourOffset}
        />
      </View>
      <NumberGrid
        label={t('common.hour')}
        options={HOUR_OPTIONS}
        value={hour}
        onChange={setHour}
      />
      <NumberGrid
        label={t('common.minute')}
        options={MINUTE_OPTIONS}
        value={minute}
        onChange={setMinute}
      />
    </BottomSheet>
  );
}

interface NumberGridProps {
  label: string;
  options: ChipOption<number>[];
  value: number;
  onChange: (value: number) => void;
}

function NumberGrid({ label, options, value, onChange }: NumberGridProps) {
  const { tw } = useTheme();
  return (
    <FieldFrame label={label}>
      <View
        role="radiogroup"
        aria-label={label}
        style={tw`flex-row flex-wrap justify-between gap-y-1.5`}
      >
        {options.map(option => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            style={tw`w-[15.5%] px-0`}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
