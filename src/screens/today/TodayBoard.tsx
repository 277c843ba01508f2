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
        groups={data.groups}
        now={data.clock.now}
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
