import type { TFunction } from 'i18next';
import type {
  ImportColumnSchema,
  ImportField,
  ImportJobSchema,
} from '../../../redux/api/generated-api';

const MAX_LISTED_COLUMN_COUNT = 3;

const FIELDS_BY_ROLE = {
  student: ['student_name', 'student_first_name', 'student_last_name'],
  phone: ['guardian_phone'],
  slots: ['schedule', 'weekday', 'date', 'time', 'end_time', 'student_list'],
} satisfies Record<string, ImportField[]>;

export function listColumns(job: ImportJobSchema): ImportColumnSchema[] {
  return job.layout.tables.flatMap(table => table.columns);
}

export function getColumnLabel(
  column: ImportColumnSchema,
  t: TFunction,
): string {
  return (
    column.header || t('imports.settings.column', { letter: column.letter })
  );
}

function describeColumns(
  job: ImportJobSchema,
  fields: ImportField[],
  t: TFunction,
): string {
  const columns = listColumns(job).filter(({ field }) =>
    fields.includes(field),
  );
  const labels = [...new Set(columns.map(column => getColumnLabel(column, t)))];
  const listedLabels = labels.slice(0, MAX_LISTED_COLUMN_COUNT).join(', ');
  return labels.length > MAX_LISTED_COLUMN_COUNT
    ? t('imports.mapping.moreColumns', {
        columns: listedLabels,
        total: labels.length - MAX_LISTED_COLUMN_COUNT,
      })
    : listedLabels;
}

/** Names the columns that gave the students, the phones and the slots. A missing role is "". */
export function describeMapping(job: ImportJobSchema, t: TFunction) {
  return {
    student:
      describeColumns(job, FIELDS_BY_ROLE.student, t) ||
      describeColumns(job, ['student_list'], t),
    phone: describeColumns(job, FIELDS_BY_ROLE.phone, t),
    slots: describeColumns(job, FIELDS_BY_ROLE.slots, t),
  };
}

/** Returns a sentence for each default that the import applies and each column that it leaves out. */
export function listAssumptions(job: ImportJobSchema, t: TFunction): string[] {
  const { layout, options, summary } = job;
  const notesColumns = describeColumns(job, ['notes'], t);
  const unusedColumns = describeColumns(job, ['unused'], t);
  const sentences = [
    layout.isSessionLengthAssumed &&
      t('imports.assumptions.sessionLength', {
        minutes: options.sessionMinutes,
      }),
    layout.isMeridiemAssumed && t('imports.assumptions.meridiem'),
    layout.assumedDateOrder &&
      t(`imports.assumptions.dateOrder.${layout.assumedDateOrder}`),
    summary.newSlotCount > 0 &&
      t('imports.assumptions.capacity', { count: options.slotCapacity }),
    summary.unlistedEnrollmentCount > 0 &&
      t(
        options.replacesSlots
          ? 'imports.assumptions.slotsReplaced'
          : 'imports.assumptions.slotsKept',
        {
          count: summary.unlistedEnrollmentCount,
        },
      ),
    notesColumns &&
      t(
        options.keepsNotes
          ? 'imports.assumptions.notesKept'
          : 'imports.assumptions.notesOffered',
        { columns: notesColumns },
      ),
    unusedColumns &&
      t('imports.assumptions.unused', { columns: unusedColumns }),
  ];
  return sentences.flatMap(sentence => sentence || []);
}
