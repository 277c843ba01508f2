import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { centerDataCleared } from '../actions';
import type {
  AttendanceDaysSchema,
  StudentDaySchema,
  StudentSchema,
} from '../api/generated-api';

/** Each field is stored under its own key, so a check-in rewrites only updatedDays. */
export interface DeskCacheState {
  roster: StudentSchema[] | null;
  /** The seven days as last fetched. */
  snapshot: AttendanceDaysSchema | null;
  /** The days received since snapshot, by student id and date. */
  updatedDays: Record<string, StudentDaySchema>;
}

const initialState: DeskCacheState = {
  roster: null,
  snapshot: null,
  updatedDays: {},
};

export const deskCacheSlice = createSlice({
  name: 'deskCache',
  initialState,
  reducers: {
    deskCacheRestored: (
      _state,
      action: PayloadAction<Partial<DeskCacheState>>,
    ) => ({ ...initialState, ...action.payload }),
    rosterReceived(state, action: PayloadAction<StudentSchema[]>) {
      state.roster = action.payload;
    },
    snapshotReceived(state, { payload }: PayloadAction<AttendanceDaysSchema>) {
      state.snapshot = payload;
      for (const [dayKey, day] of Object.entries(state.updatedDays)) {
        const isSuperseded =
          day.date < payload.date ||
          day.version <= (payload.versions[day.studentId] ?? 0);
        if (isSuperseded) {
          delete state.updatedDays[dayKey];
        }
      }
    },
    daysUpdated(state, action: PayloadAction<StudentDaySchema[]>) {
      for (const day of action.payload) {
        const dayKey = `${day.studentId}/${day.date}`;
        const cachedVersion =
          state.updatedDays[dayKey]?.version ??
          state.snapshot?.versions[day.studentId] ??
          0;
        if (day.version >= cachedVersion) {
          state.updatedDays[dayKey] = day;
        }
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(centerDataCleared, () => initialState),
  selectors: {
    selectRoster: state => state.roster,
    selectSnapshot: state => state.snapshot,
    selectUpdatedDays: state => state.updatedDays,
  },
});

export const {
  deskCacheRestored,
  rosterReceived,
  snapshotReceived,
  daysUpdated,
} = deskCacheSlice.actions;
export const { selectRoster, selectSnapshot, selectUpdatedDays } =
  deskCacheSlice.selectors;
