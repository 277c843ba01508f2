import { useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useMembership } from '../../hooks/useMembership';
import { useWindowSize } from '../../themes/useWindowSize';
import { isWaiting, type DeskEntry } from '../desk/desk-entries';
import { StudentSheet, type SheetRequest } from '../desk/sheets/StudentSheet';
import type { DeskData } from '../desk/useDeskData';
import { PhoneBoard } from './PhoneBoard';
import { TabletBoard } from './TabletBoard';

interface TodayBoardProps {
  data: DeskData;
  onRefresh: () => unknown;
}

export function TodayBoard({ data, onRefresh }: TodayBoardProps) {
  const { role } = useMembership();
  const { isTablet } = useWindowSize();
  const [sheet, setSheet] = useState<SheetRequest>();
  const Board = isTablet ? TabletBoard : PhoneBoard;

  // A hidden board keeps its last data, so that a check-in on Desk does not wait for its update.
  const isFocused = useIsFocused();
  const [boardData, setBoardData] = useState(data);
  if (isFocused && boardData !== data) {
    setBoardData(data);
  }

  const openEntry = useCallback(
    (entry: DeskEntry) =>
      setSheet({
        type: isWaiting(entry) && role !== 'tutor' ? 'pickup' : 'quickActions',
        studentId: entry.student.id,
      }),
    [role],
  );

  return (
    <>
      <Board
        groups={boardData.groups}
        now={boardData.clock.now}
        onOpenEntry={openEntry}
        onRefresh={onRefresh}
      />
      {sheet && (
        <StudentSheet
          {...sheet}
          data={data}
          onClose={() => setSheet(undefined)}
        />
      )}
    </>
  );
}
