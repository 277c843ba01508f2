import type { TFunction } from 'i18next';
import { z } from 'zod';
import {
  endsNextDay,
  type TimeRange,
} from '../../../components/inputs/time-range';
import type {
  CreateShiftBody,
  ShiftSchema,
  UpdateShiftBody,
} from '../../../redux/api/generated-api';
import {
  addDays,
  buildInstant,
  getLocalDate,
  getLocalTime,
} from '../../../utils/dates';
import { sumShiftHours, WEEK_DAY_COUNT } from './shift-weeks';

/** The staffId field's value for an unassigned shift. */
export const UNASSIGNED = 'unassigned';
export const MAX_SERIES_DAY_COUNT = 366;
const MAX_SHIFT_HOURS = 24;
const DEFAULT_TIMES = { startTime: '15:00', endTime: '18:00' };

export function createShiftFormSchema(t: TFunction, timezone: string) {
  const getHours = (date: string, times: TimeRange) =>
    sumShiftHours([buildShiftInterval(date, times, timezone)]);
  return z
    .object({
      staffId: z.string().min(1, t('team.shiftForm.staffRequired')),
      date: z.string(),
      times: z.object({ startTime: z.string(), endTime: z.string() }),
      isWeekly: z.boolean(),
      repeatUntil: z.string(),
      includesFollowing: z.boolean(),
    })
    .refine(({ date, times }) => getHours(date, times) > 0, {
      path: ['times'],
      error: t('common.timeRange.endBeforeStart'),
    })
    .refine(({ date, times }) => getHours(date, times) <= MAX_SHIFT_HOURS, {
      path: ['times'],
      error: t('team.shiftForm.tooLong'),
    })
    .refine(
      ({ isWeekly, date, repeatUntil }) =>
        !isWeekly || isSeriesEndValid(date, repeatUntil),
      {
        path: ['repeatUntil'],
        error: t('team.shiftForm.repeatUntilInvalid'),
      },
    );
}

export type ShiftFormValues = z.output<
  ReturnType<typeof createShiftFormSchema>
>;

function isSeriesEndValid(date: string, repeatUntil: string): boolean {
  return (
    repeatUntil >= addDays(date, WEEK_DAY_COUNT) &&
    repeatUntil <= addDays(date, MAX_SERIES_DAY_COUNT)
  );
}

function buildShiftInterval(date: string, times: TimeRange, timezone: string) {
  const endDate = endsNextDay(times) ? addDays(date, 1) : date;
  const formatInstant = (localDate: string, time: string) =>
    new Date(buildInstant(localDate, time, timezone)).toISOString();
  return {
    start: formatInstant(date, times.startTime),
    end: formatInstant(endDate, times.endTime),
  };
}

export function buildNewShiftValues(
  date: string,
  staffId = '',
): ShiftFormValues {
  return {
    staffId,
    date,
    times: DEFAULT_TIMES,
    isWeekly: false,
    repeatUntil: '',
    includesFollowing: false,
  };
}

export function buildShiftValues(
  shift: ShiftSchema,
  timezone: string,
): ShiftFormValues {
  return {
    ...buildNewShiftValues(
      getLocalDate(shift.start, timezone),
      shift.staffId ?? UNASSIGNED,
    ),
    times: {
      startTime: getLocalTime(shift.start, timezone),
      endTime: getLocalTime(shift.end, timezone),
    },
  };
}

export function buildShiftBody(
  values: ShiftFormValues,
  timezone: string,
): CreateShiftBody & UpdateShiftBody {
  const { staffId, date, times, isWeekly, repeatUntil, includesFollowing } =
    values;
  return {
    staffId: staffId === UNASSIGNED ? null : staffId,
    ...buildShiftInterval(date, times, timezone),
    repeatUntil:
      isWeekly && isSeriesEndValid(date, repeatUntil) ? repeatUntil : undefined,
    includesFollowing,
  };
}
