import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { useForm } from '../../hooks/useForm';

export const MAX_SUBJECT_LENGTH = 100;
const MAX_CAPACITY = 10_000;

export function createSlotFormSchema(t: TFunction) {
  const capacityError = t('schedule.slotForm.capacityInvalid');
  return z
    .object({
      subject: z.string().trim().min(1, t('schedule.slotForm.subjectRequired')),
      weekdays: z
        .array(z.number())
        .min(1, t('schedule.slotForm.weekdaysRequired')),
      startTime: z.string(),
      endTime: z.string(),
      capacity: z.coerce
        .number<string>(capacityError)
        .int(capacityError)
        .min(1, capacityError)
        .max(MAX_CAPACITY, capacityError),
    })
    .refine(({ startTime, endTime }) => startTime < endTime, {
      path: ['endTime'],
      error: t('common.timeRange.endBeforeStart'),
    });
}

type SlotFormSchema = ReturnType<typeof createSlotFormSchema>;
export type SlotFormValues = z.input<SlotFormSchema>;
export type SlotFormOutput = z.output<SlotFormSchema>;
export type SlotForm = ReturnType<
  typeof useForm<SlotFormValues, SlotFormOutput>
>;
