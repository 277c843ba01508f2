import type { TFunction } from 'i18next';
import { z } from 'zod';
import { buildPhoneValue } from '../../../components/inputs/PhoneField';
import type {
  ImportGuardianSchema,
  ImportRowSchema,
} from '../../../redux/api/generated-api';
import { parsePhone } from '../../../utils/phones';

export const MAX_NAME_LENGTH = 100;
export const MAX_GRADE_LENGTH = 30;

export function buildGuardianValues(
  countryCode: string,
  guardian?: ImportGuardianSchema,
) {
  return {
    name: guardian?.name ?? '',
    phone: buildPhoneValue(
      guardian?.phone ?? guardian?.invalidPhoneText ?? '',
      countryCode,
    ),
    email: guardian?.email ?? '',
  };
}

export function buildRowValues(row: ImportRowSchema, countryCode: string) {
  const guardians = row.guardians.map(guardian =>
    buildGuardianValues(countryCode, guardian),
  );
  return {
    studentName: row.studentName,
    grade: row.grade,
    guardians:
      guardians.length > 0 ? guardians : [buildGuardianValues(countryCode)],
    slots: row.slots,
  };
}

export function createRowSchema(t: TFunction) {
  const nameSchema = z
    .string()
    .trim()
    .max(MAX_NAME_LENGTH, t('imports.editor.nameTooLong'));
  return z.object({
    studentName: nameSchema.min(1, t('imports.editor.nameRequired')),
    grade: z.string().trim(),
    guardians: z.array(
      z.object({
        name: nameSchema,
        phone: z
          .object({ text: z.string(), countryCode: z.string() })
          .transform(({ text, countryCode }) => parsePhone(text, countryCode))
          .pipe(z.string(t('imports.editor.phoneInvalid'))),
        email: z
          .string()
          .trim()
          .transform(email => email || null)
          .pipe(z.email(t('imports.editor.emailInvalid')).nullable()),
      }),
    ),
    slots: z.array(createSlotSchema(t)),
  });
}

export function createSlotSchema(t: TFunction) {
  return z
    .object({
      weekday: z.number(),
      startTime: z.string(),
      endTime: z.string(),
      subject: z.string().trim(),
    })
    .refine(slot => slot.startTime < slot.endTime, {
      path: ['endTime'],
      error: t('imports.editor.endBeforeStart'),
    });
}
