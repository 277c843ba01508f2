import type { TFunction } from 'i18next';
import type {
  CollectorType,
  StudentSchema,
} from '../../../redux/api/generated-api';
import { joinDetails } from '../../../utils/details';

export interface CollectorOption {
  id: string;
  type: CollectorType;
  title: string;
  subtitle?: string;
  phone?: string | null;
  isRevoked?: boolean;
}

/** The student's guardians and pickup contacts. */
export function listNamedCollectors(
  student: StudentSchema,
  t: TFunction,
): CollectorOption[] {
  const guardians = student.guardians.map<CollectorOption>(guardian => {
    const isRevoked = guardian.inviteStatus === 'revoked';
    return {
      id: guardian.id,
      type: 'guardian',
      title: guardian.name,
      subtitle: joinDetails(
        t('common.roles.guardian'),
        isRevoked && t('desk.pickup.accessRevoked'),
      ),
      phone: guardian.phone,
      isRevoked,
    };
  });
  const contacts = student.pickupContacts.map<CollectorOption>(contact => ({
    id: contact.id,
    type: 'contact',
    title: contact.name,
    subtitle: contact.relation
      ? t('desk.pickup.contactWithRelation', { relation: contact.relation })
      : t('desk.pickup.contact'),
    phone: contact.phone,
  }));
  return [...guardians, ...contacts];
}

export function listCollectorOptions(
  student: StudentSchema,
  t: TFunction,
): CollectorOption[] {
  const options = listNamedCollectors(student, t);
  if (student.mayLeaveAlone) {
    options.push({
      id: 'alone',
      type: 'alone',
      title: t('desk.pickup.alone'),
      subtitle: t('desk.pickup.aloneAllowed'),
    });
  }
  options.push({ id: 'other', type: 'other', title: t('desk.pickup.other') });
  return options;
}
