import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../../components/buttons/Button';
import { SubmitButton } from '../../../components/buttons/SubmitButton';
import { TimeRangeFields } from '../../../components/inputs/TimeRangeFields';
import { WeekdaysField } from '../../../components/inputs/WeekdaysField';
import { createTimeRangeSchema } from '../../../components/inputs/time-range';
import { FormSheet } from '../../../components/modals/FormSheet';
import { useForm } from '../../../hooks/useForm';
import type { AvailabilityRangeBody } from '../../../redux/api/generated-api';

interface AvailabilityRangeSheetProps {
  range: AvailabilityRangeBody;
  isNew: boolean;
  /** Receives one range for each selected weekday, or none when range is removed. */
  onReplace: (ranges: AvailabilityRangeBody[]) => void;
  onClose: () => void;
}

export function AvailabilityRangeSheet({
  range,
  isNew,
  onReplace,
  onClose,
}: AvailabilityRangeSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: {
      times: { startTime: range.start, endTime: range.end },
      weekdays: [range.weekday],
    },
    schema: z.object({
      times: createTimeRangeSchema(t),
      weekdays: z
        .array(z.number())
        .min(1, t('team.availability.weekdaysRequired')),
    }),
    onSubmit: ({ times, weekdays }) =>
      onReplace(
        weekdays.map(weekday => ({
          weekday,
          start: times.startTime,
          end: times.endTime,
        })),
      ),
  });

  return (
    <FormSheet
      title={t(isNew ? 'team.availability.add' : 'team.availability.edit')}
      hasUnsavedChanges={form.hasUnsavedChanges}
      onClose={onClose}
      footer={
        <>
          <SubmitButton form={form} label={t('common.done')} />
          {!isNew && (
            <Button
              variant="dangerText"
              label={t('team.availability.remove')}
              onPress={() => onReplace([])}
            />
          )}
        </>
      }
    >
      <TimeRangeFields {...form.bindField('times')} />
      <WeekdaysField
        label={t('team.availability.weekdays')}
        {...form.bindField('weekdays')}
      />
    </FormSheet>
  );
}
