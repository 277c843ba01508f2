import type { TFunction } from 'i18next';
import { z } from 'zod';

export const STAFF_ROLES = ['tutor', 'desk', 'admin'] as const;

export function buildStaffMemberSchema(t: TFunction) {
  return z.object({
    name: z.string().trim().min(1, t('staff.form.nameRequired')),
    email: z
      .string()
      .trim()
      .pipe(z.email(t('staff.form.emailInvalid'))),
    role: z.enum(STAFF_ROLES),
  });
}
