import type {
  ImportColumnSchema,
  ImportField,
  ImportJobSchema,
  ImportRowSchema,
} from '../src/redux/api/generated-api';

export function createImportRow(
  overrides: Partial<ImportRowSchema> = {},
): ImportRowSchema {
  return {
    key: '0-2-0-0',
    sheetName: '',
    rowNumber: 2,
    sourceText: 'Amara Diallo · 415-555-0111 · Wed 4-5pm',
    status: 'new',
    skipReason: null,
    studentName: 'Amara Diallo',
    grade: '',
    guardians: [
      {
        name: 'Awa Diallo',
        phone: '+14155550111',
        email: null,
        invalidPhoneText: '',
      },
    ],
    slots: [{ weekday: 3, startTime: '16:00', endTime: '17:00', subject: '' }],
    issues: [],
    changes: [],
    ...overrides,
  };
}

export const BLOCKED_ROW = createImportRow({
  key: '0-3-0-0',
  rowNumber: 3,
  status: 'blocked',
  studentName: 'Eli Brandt',
  guardians: [],
  issues: [{ code: 'missing_phone', value: '' }],
});

function createColumn(
  index: number,
  header: string,
  field: ImportField,
): ImportColumnSchema {
  return {
    key: `0-${index}`,
    letter: 'ABCD'.charAt(index),
    header,
    field,
    sampleValues: [],
    isUncertain: false,
  };
}

export function createImportJob(
  overrides: Partial<ImportJobSchema> = {},
): ImportJobSchema {
  return {
    id: 'import-1',
    fileName: 'Spring.csv',
    status: 'preview',
    createdAt: '2027-01-13T21:00:00Z',
    confirmedAt: null,
    errors: [],
    summary: {
      studentCount: 1,
      guardianCount: 1,
      slotCount: 1,
      newStudentCount: 1,
      updatedStudentCount: 0,
      newGuardianCount: 1,
      newSlotCount: 1,
      overfilledSlotCount: 0,
      newEnrollmentCount: 1,
      endedEnrollmentCount: 0,
      unlistedEnrollmentCount: 0,
      blockedRowCount: 1,
      skippedRowCount: 0,
    },
    options: {
      sessionMinutes: 60,
      slotCapacity: 8,
      dateOrder: null,
      keepsNotes: false,
      replacesSlots: false,
      fieldByColumnKey: {},
    },
    layout: {
      tables: [
        {
          sheetName: '',
          columns: [
            createColumn(0, 'Child', 'student_name'),
            createColumn(1, 'Mom <cell>', 'guardian_phone'),
            createColumn(2, 'Days', 'schedule'),
            createColumn(3, 'Level', 'unused'),
          ],
        },
      ],
      isSessionLengthAssumed: false,
      isMeridiemAssumed: true,
      assumedDateOrder: null,
    },
    blockedRowCount: 1,
    rows: [createImportRow(), BLOCKED_ROW],
    ...overrides,
  };
}
