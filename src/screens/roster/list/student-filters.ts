import type { StudentSchema } from '../../../redux/api/generated-api';
import {
  createSearchMatcher,
  normalizeSearchText,
} from '../../../utils/search';
import {
  getInviteState,
  hasUnsentInvite,
  type InviteState,
} from '../invites/invite-state';

export const STUDENT_FILTERS = [
  'all',
  'notInvited',
  'pending',
  'notSent',
  'accepted',
  'revoked',
  'inactive',
] as const;

export type StudentFilter = (typeof STUDENT_FILTERS)[number];

const PHONE_QUERY_PATTERN = /^[\d\s()+.-]+$/;
const STATES_BY_URGENCY: InviteState[] = [
  'notInvited',
  'pending',
  'accepted',
  'revoked',
];

function hasGuardianInState(student: StudentSchema, state: InviteState) {
  return student.guardians.some(guardian => getInviteState(guardian) === state);
}

export function filterStudents(
  students: StudentSchema[],
  filter: StudentFilter,
): StudentSchema[] {
  switch (filter) {
    case 'all':
      return students;
    case 'inactive':
      return students.filter(student => !student.active);
    case 'notSent':
      return students.filter(
        student => student.active && student.guardians.some(hasUnsentInvite),
      );
    default:
      return students.filter(
        student => student.active && hasGuardianInState(student, filter),
      );
  }
}

/** Matches query against each student's name and their guardians' names, emails and phones. */
export function searchStudents(
  students: StudentSchema[],
  query: string,
): StudentSchema[] {
  if (!query.trim()) {
    return students;
  }
  // An E.164 phone has no punctuation and no national prefix 0.
  const matchesQuery = createSearchMatcher(
    PHONE_QUERY_PATTERN.test(query)
      ? query.replace(/\D/g, '').replace(/^0/, '')
      : query,
  );
  return students.filter(student => {
    const guardianTexts = student.guardians.flatMap(
      ({ name, phone, email }) => [name, phone, email],
    );
    return matchesQuery(
      normalizeSearchText([student.name, ...guardianTexts].join(' ')),
    );
  });
}

/** Returns the invite state among the student's guardians that most needs staff's attention. */
export function getFamilyInviteState(
  student: StudentSchema,
): InviteState | undefined {
  return STATES_BY_URGENCY.find(state => hasGuardianInState(student, state));
}
