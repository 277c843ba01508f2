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

interface SearchEntry {
  student: StudentSchema;
  text: string;
}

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

/** A student is found by their name and by their guardians' names, phones and emails. */
export function buildSearchIndex(students: StudentSchema[]): SearchEntry[] {
  return students.map(student => {
    const guardianTexts = student.guardians.flatMap(
      ({ name, phone, email }) => [name, phone, email],
    );
    return {
      student,
      text: normalizeSearchText([student.name, ...guardianTexts].join(' ')),
    };
  });
}

export function searchStudents(
  searchIndex: SearchEntry[],
  query: string,
): StudentSchema[] {
  // An E.164 phone has no punctuation and no national prefix 0.
  const matchesQuery = createSearchMatcher(
    PHONE_QUERY_PATTERN.test(query)
      ? query.replace(/\D/g, '').replace(/^0/, '')
      : query,
  );
  return searchIndex
    .filter(({ text }) => matchesQuery(text))
    .map(({ student }) => student);
}

/** Returns the invite state among the student's guardians that most needs staff's attention. */
export function getFamilyInviteState(
  student: StudentSchema,
): InviteState | undefined {
  return STATES_BY_URGENCY.find(state => hasGuardianInState(student, state));
}
