import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SubmitButton } from '../../components/buttons/SubmitButton';
import { DateField } from '../../components/inputs/DateField';
import { BottomSheet } from '../../components/modals/BottomSheet';
import { useForm } from '../../hooks/useForm';
import { useToday } from '../../hooks/useToday';
import { countRangeDays, type ReportRange } from './report-range';

const MAX_DAY_COUNT = 366;

interface ReportRangeSheetProps {
  range: ReportRange;
  onChange: (range: ReportRange) => void;
  onClose: () => void;
}

export function ReportRangeSheet({
  range,
  onChange,
  onClose,
}: ReportRangeSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const form = useForm({
    initialValues: range,
    schema: z
      .object({ fromDate: z.string(), toDate: z.string() })
      .refine(dates => dates.fromDate <= dates.toDate, {
        path: ['toDate'],
        error: t('reports.rangeReversed'),
      })
      .refine(dates => countRangeDays(dates) <= MAX_DAY_COUNT, {
        path: ['toDate'],
        error: t('reports.rangeTooLong'),
      }),
    onSubmit(dates) {
      onChange(dates);
      onClose();
    },
  });

  return (
    <BottomSheet
      title={t('reports.chooseDates')}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('reports.showReport')} />}
    >
      <DateField
        label={t('reports.from')}
        today={today}
        maxDate={today}
        {...form.bindField('fromDate')}
      />
      <DateField
        label={t('reports.to')}
        today={today}
        maxDate={today}
        {...form.bindField('toDate')}
      />
    </BottomSheet>
  );
}
