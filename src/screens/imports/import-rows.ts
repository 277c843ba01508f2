import type {
  ImportIssueCode,
  ImportRowSchema,
} from '../../redux/api/generated-api';

export type RowCell = 'student' | 'guardians' | 'slots';

export const ROW_FILTERS = [
  'all',
  'blocked',
  'flagged',
  'new',
  'updated',
  'unchanged',
  'skipped',
] as const;

export type RowFilter = (typeof ROW_FILTERS)[number];

const CELL_BY_ISSUE_CODE: Record<ImportIssueCode, RowCell> = {
  missing_name: 'student',
  invalid_name: 'student',
  staff_name: 'student',
  unconfirmed_student: 'student',
  ambiguous_student: 'student',
  split_names: 'student',
  short_name_match: 'student',
  possible_duplicate: 'student',
  unclear_status: 'student',
  struck_through: 'student',
  invalid_grade: 'student',
  missing_phone: 'guardians',
  invalid_phone: 'guardians',
  third_party_phone: 'guardians',
  guardian_without_phone: 'guardians',
  invalid_email: 'guardians',
  copied_guardians: 'guardians',
  shared_phone: 'guardians',
  phone_of_many_families: 'guardians',
  phone_already_invited: 'guardians',
  pickup_restricted: 'guardians',
  custody_note: 'guardians',
  unreadable_schedule: 'slots',
  uncertain_schedule: 'slots',
  copied_schedule: 'slots',
  single_date: 'slots',
  overlapping_slots: 'slots',
  slot_overfilled: 'slots',
};

const BLOCKING_CODES: ImportIssueCode[] = [
  'missing_name',
  'invalid_name',
  'staff_name',
  'unconfirmed_student',
  'ambiguous_student',
  'missing_phone',
  'invalid_phone',
  'third_party_phone',
];

export function listCellIssues(row: ImportRowSchema, cell: RowCell) {
  return row.issues.filter(({ code }) => CELL_BY_ISSUE_CODE[code] === cell);
}

export function isBlockingIssue(
  row: ImportRowSchema,
  code: ImportIssueCode,
): boolean {
  return row.status === 'blocked' && BLOCKING_CODES.includes(code);
}

export function groupRowsByFilter(
  rows: ImportRowSchema[],
): Record<RowFilter, ImportRowSchema[]> {
  const rowsByFilter: Record<RowFilter, ImportRowSchema[]> = {
    all: rows,
    blocked: [],
    flagged: [],
    new: [],
    updated: [],
    unchanged: [],
    skipped: [],
  };
  for (const row of rows) {
    rowsByFilter[row.status].push(row);
    if (row.status !== 'blocked' && row.issues.length > 0) {
      rowsByFilter.flagged.push(row);
    }
  }
  return rowsByFilter;
}

export function listIssues(rows: ImportRowSchema[], code: ImportIssueCode) {
  return rows.flatMap(({ key, studentName, issues }) =>
    issues
      .filter(issue => issue.code === code)
      .map(({ value }, index) => ({
        key: `${key}:${index}`,
        studentName,
        value,
      })),
  );
}

/** Whether row is about a person who is not imported, and not a title or a repeat. */
export function isLeftOut({
  status,
  skipReason,
  studentName,
}: ImportRowSchema): boolean {
  const isImportedElsewhere =
    skipReason === 'repeat' || skipReason === 'merged';
  return (
    status === 'blocked' ||
    (status === 'skipped' && studentName !== '' && !isImportedElsewhere)
  );
}

/** Returns the row above, if row has no guardians of its own and so may be a sibling's. */
export function findPossibleSiblingRow(
  rows: ImportRowSchema[],
  row: ImportRowSchema,
): ImportRowSchema | undefined {
  const rowAbove = rows[rows.findIndex(({ key }) => key === row.key) - 1];
  if (
    rowAbove?.sheetName !== row.sheetName ||
    rowAbove.status === 'blocked' ||
    rowAbove.status === 'skipped'
  ) {
    return undefined;
  }
  const hasOwnGuardian = row.guardians.some(
    ({ name, phone }) =>
      phone || !rowAbove.guardians.some(guardian => guardian.name === name),
  );
  return hasOwnGuardian ? undefined : rowAbove;
}

export function hasSeveralSheets(rows: ImportRowSchema[]): boolean {
  return rows.at(0)?.sheetName !== rows.at(-1)?.sheetName;
}
