import type { TFunction } from 'i18next';
import { z } from 'zod';
import {
  buildPhoneValue,
  type PhoneValue,
} from '../../../components/inputs/PhoneField';
import {
  findSupportedLanguage,
  i18n,
  LANGUAGES,
  type Language,
} from '../../../i18n/i18n';
import type { GuardianSchema } from '../../../redux/api/generated-api';
import { isApiError } from '../../../utils/api-errors';
import { createPhoneSchema } from '../../../utils/phone-schemas';

export const MAX_GUARDIAN_COUNT = 10;

export interface GuardianValues {
  name: string;
  phone: PhoneValue;
  email: string;
  inviteLocale: Language;
}

const rejectedFieldsSchema = z.record(z.string(), z.string()).catch({});

/** Returns the form values of guardian, or those of an empty form. */
export function buildGuardianValues(
  countryCode: string,
  guardian?: GuardianSchema,
): GuardianValues {
  return {
    name: guardian?.name ?? '',
    phone: buildPhoneValue(guardian?.phone ?? '', countryCode),
    email: guardian?.email ?? '',
    inviteLocale:
      guardian?.inviteLocale ?? findSupportedLanguage([i18n.language]),
  };
}

export function createGuardianSchema(t: TFunction) {
  return z.object({
    name: z.string().trim().min(1, t('roster.guardian.nameRequired')),
    phone: createPhoneSchema(t('roster.invalidPhone')),
    email: z
      .string()
      .transform(text => text.trim() || null)
      .pipe(z.email(t('roster.invalidEmail')).nullable()),
    inviteLocale: z.enum(LANGUAGES),
  });
}

export function createStudentSchema(t: TFunction) {
  return z.object({
    name: z.string().trim().min(1, t('roster.student.nameRequired')),
    grade: z.string(),
  });
}

export function createNewStudentSchema(t: TFunction) {
  return createStudentSchema(t)
    .extend({
      slots: z.array(
        z.object({ id: z.string(), availableSeatCount: z.number() }),
      ),
      sharedGuardianIds: z.array(z.string()),
      guardians: z.array(createGuardianSchema(t)),
    })
    .superRefine(({ sharedGuardianIds, guardians }, context) => {
      if (sharedGuardianIds.length + guardians.length === 0) {
        context.addIssue({
          code: 'custom',
          path: ['sharedGuardianIds'],
          message: t('roster.guardian.required'),
        });
      }
      const phones = guardians.map(({ phone }) => phone);
      const duplicateIndex = phones.findIndex(
        (phone, index) => phones.indexOf(phone) < index,
      );
      if (duplicateIndex !== -1) {
        context.addIssue({
          code: 'custom',
          path: ['guardians', duplicateIndex, 'phone'],
          message: t('roster.duplicatePhone'),
        });
      }
    });
}

/**
 * Returns a rejection handler that marks each phone or email that the server refused, and
 * rethrows. The server's checks of both are stricter than the form's.
 */
export function createFieldErrorHandler(
  setFieldError: (path: string, message: string) => void,
) {
  return (error: unknown): never => {
    const fields = rejectedFieldsSchema.parse(
      isApiError(error) && error.details.fields,
    );
    for (const path of Object.keys(fields)) {
      if (path.endsWith('phone')) {
        setFieldError(path, i18n.t('roster.invalidPhone'));
      } else if (path.endsWith('email')) {
        setFieldError(path, i18n.t('roster.invalidEmail'));
      }
    }
    throw error;
  };
}
