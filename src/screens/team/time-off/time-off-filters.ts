import type {
  MembershipSchema,
  TimeOffSchema,
} from '../../../redux/api/generated-api';

/** Returns the approved time off that includes date. */
export function filterApprovedTimeOff(
  timeOffList: TimeOffSchema[],
  date: string,
): TimeOffSchema[] {
  return timeOffList.filter(
    ({ status, from, to }) =>
      status === 'approved' && from <= date && date <= to,
  );
}

/** Splits timeOffList into the sections that membership sees. */
export function groupTimeOff(
  timeOffList: TimeOffSchema[],
  membership: MembershipSchema,
  today: string,
) {
  const isOwn = (timeOff: TimeOffSchema) => timeOff.staffId === membership.id;
  const upcoming = timeOffList.filter(timeOff => timeOff.to >= today);
  return {
    undecided:
      membership.role === 'admin'
        ? timeOffList.filter(timeOff => timeOff.status === 'pending')
        : [],
    own: upcoming.filter(isOwn),
    team: upcoming.filter(
      timeOff => !isOwn(timeOff) && timeOff.status === 'approved',
    ),
    past: timeOffList.filter(timeOff => isOwn(timeOff) && timeOff.to < today),
  };
}
