import type {
  CertificationSchema,
  CoverRequestSchema,
  ShiftSchema,
  StaffMemberSchema,
  TeamPostSchema,
  TimeOffSchema,
} from '../src/redux/api/generated-api';

/** The staff member that createProfile returns. */
export const CALLER = { staffId: 'membership-1', staffName: 'Priya Nair' };
export const TEAMMATE = { staffId: 'membership-2', staffName: 'Marcus Bell' };

export const STAFF_MEMBERS: StaffMemberSchema[] = [CALLER, TEAMMATE].map(
  ({ staffId, staffName }) => ({
    id: staffId,
    name: staffName,
    role: 'tutor',
    active: true,
    hasAcceptedInvite: true,
    email: null,
    latestInvite: null,
  }),
);

/** Creates the caller's shift tomorrow, from 15:00 to 18:00. */
export function createShift(overrides: Partial<ShiftSchema> = {}): ShiftSchema {
  return {
    id: 'shift-1',
    ...CALLER,
    start: '2027-01-14T20:00:00.000Z',
    end: '2027-01-14T23:00:00.000Z',
    status: 'assigned',
    seriesId: null,
    openCoverRequestId: null,
    conflicts: [],
    ...overrides,
  };
}

export function createCoverRequest(
  overrides: Partial<CoverRequestSchema> = {},
): CoverRequestSchema {
  return {
    id: 'cover-1',
    shiftId: 'shift-1',
    shift: createShift({ ...TEAMMATE, status: 'cover_open' }),
    requestedBy: TEAMMATE.staffId,
    takenBy: null,
    takenAt: null,
    status: 'open',
    callerConflict: null,
    ...overrides,
  };
}

export function createTimeOff(
  overrides: Partial<TimeOffSchema> = {},
): TimeOffSchema {
  return {
    id: 'time-off-1',
    ...CALLER,
    from: '2027-01-14',
    to: '2027-01-15',
    reason: null,
    status: 'pending',
    overlappingShifts: [],
    ...overrides,
  };
}

export function createCertification(
  overrides: Partial<CertificationSchema> = {},
): CertificationSchema {
  return {
    id: 'certification-1',
    ...CALLER,
    name: 'CPR',
    expiresOn: '2027-01-25',
    status: 'expiring',
    fileUrl: null,
    ...overrides,
  };
}

export function createTeamPost({
  staffId,
  staffName,
}: typeof CALLER): TeamPostSchema {
  return {
    id: `post-${staffId}`,
    authorId: staffId,
    authorName: staffName,
    body: 'The printer works again.',
    createdAt: '2027-01-13T20:00:00Z',
  };
}
