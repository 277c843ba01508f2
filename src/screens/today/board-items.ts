import { compareStudents } from '../../redux/desk/desk-selectors';
import {
  getParentSignal,
  type DeskEntry,
  type EntriesByGroup,
  type EntryGroup,
} from '../desk/desk-entries';

export type MainGroup = 'waiting' | 'here' | 'due';
export type BoardGroup = Exclude<EntryGroup, 'unscheduled'>;

export type BoardItem =
  | { type: 'heading'; key: string; group: BoardGroup }
  | { type: 'spacer'; key: string }
  | { type: 'empty'; key: string; group: MainGroup }
  | {
      type: 'row';
      key: string;
      entry: DeskEntry;
      isFirst: boolean;
      isLast: boolean;
    };

function isMainGroup(group: BoardGroup): group is MainGroup {
  return group === 'waiting' || group === 'here' || group === 'due';
}

function parseTime(instant: string | null | undefined): number {
  return instant ? Date.parse(instant) : Number.MAX_SAFE_INTEGER;
}

function getSortTime({ attendance }: DeskEntry, group: BoardGroup): number {
  switch (group) {
    case 'waiting':
      return parseTime(attendance?.checkOutAt);
    case 'here':
      return parseTime(attendance?.slot?.endsAt);
    case 'pickedUp':
      return -parseTime(attendance?.pickedUpAt);
    default:
      return parseTime(attendance?.slot?.startsAt);
  }
}

/** Students whose parent has arrived come first, then by time, then by name. */
function sortEntries(entries: DeskEntry[], group: BoardGroup): DeskEntry[] {
  return entries
    .map(entry => ({
      entry,
      rank: getParentSignal(entry) === 'arrived' ? 0 : 1,
      time: getSortTime(entry, group),
    }))
    .sort(
      (first, second) =>
        first.rank - second.rank ||
        first.time - second.time ||
        compareStudents(first.entry.student, second.entry.student),
    )
    .map(({ entry }) => entry);
}

/** Returns the heading and rows of each of groupNames. Only a main group is listed while empty. */
export function buildBoardItems(
  groups: EntriesByGroup,
  groupNames: BoardGroup[],
): BoardItem[] {
  const items = groupNames.flatMap<BoardItem>(group => {
    const heading: BoardItem = { type: 'heading', key: group, group };
    const entries = sortEntries(groups[group], group);
    if (entries.length === 0) {
      return isMainGroup(group)
        ? [heading, { type: 'empty', key: `${group}-empty`, group }]
        : [];
    }
    const rows = entries.map<BoardItem>((entry, index) => ({
      type: 'row',
      key: entry.student.id,
      entry,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
    }));
    return [heading, ...rows];
  });
  // An item and not padding, which scrollToIndex ignores, keeps the last row clear of the tab bar.
  return [...items, { type: 'spacer', key: 'spacer' }];
}
