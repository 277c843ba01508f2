interface VersionedDay {
  studentId: string;
  date: string;
  version: number;
}

interface DaysResponse<Day> {
  items: Day[];
  versions: Record<string, number>;
}

function getDayKey(day: VersionedDay): string {
  return `${day.studentId}/${day.date}`;
}

/** Returns days with incomingDay added, unless days holds a higher version of it. */
export function mergeStudentDay<Day extends VersionedDay>(
  days: Day[],
  incomingDay: Day,
): Day[] {
  const cachedDay = days.find(
    day =>
      day.studentId === incomingDay.studentId && day.date === incomingDay.date,
  );
  if (!cachedDay) {
    return [...days, incomingDay];
  }
  if (cachedDay.version > incomingDay.version) {
    return days;
  }
  return days.map(day => (day === cachedDay ? incomingDay : day));
}

/** Returns the days of response, except where cachedDays changed after the server read them. */
export function mergeAttendanceDays<Day extends VersionedDay>(
  cachedDays: Day[],
  response: DaysResponse<Day>,
): Day[] {
  const newerDays = cachedDays.filter(
    day => day.version > (response.versions[day.studentId] ?? 0),
  );
  const dayByKey = new Map(
    [...response.items, ...newerDays].map(day => [getDayKey(day), day]),
  );
  return [...dayByKey.values()];
}
