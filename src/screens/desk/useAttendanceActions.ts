import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/feedback/toast';
import { useToday } from '../../hooks/useToday';
import {
  getUndoableEventType,
  type UndoableEventType,
} from '../../redux/desk/attendances';
import {
  enqueueEvent,
  type EventDetails,
  type EventSubject,
} from '../../redux/desk/event-queue';
import { useAppDispatch } from '../../redux/hooks';
import { getFirstName } from '../../utils/names';
import { hasUnfinishedVisit, type DeskEntry } from './desk-entries';

export type PickupDetails = Pick<
  EventDetails,
  'collector' | 'isRestrictionAcknowledged'
>;

/** The desk's actions. Each queues its event, and then shows a toast and calls onStored. */
export function useAttendanceActions(onStored: () => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const today = useToday();

  // A stable result keeps the memoized Desk rows from re-rendering.
  return useMemo(() => {
    function storeEvent(subject: EventSubject, details: EventDetails) {
      try {
        return dispatch(enqueueEvent(subject, details));
      } catch {
        showToast(t('desk.toasts.notSaved'), { isError: true });
        return null;
      }
    }

    function undoEvents(
      subject: EventSubject,
      type: UndoableEventType,
      eventIds: string[],
    ): boolean {
      const isStored = eventIds.every(targetEventId =>
        storeEvent(subject, { type: 'undo', targetEventId }),
      );
      if (isStored) {
        const name = getFirstName(subject.student.name);
        showToast(t(`desk.toasts.undone.${type}`, { name }));
      }
      return isStored;
    }

    function recordEvent(
      subject: EventSubject,
      type: UndoableEventType,
      details: Omit<EventDetails, 'type'>,
    ): void {
      const note = details.note?.trim() || undefined;
      const eventId = storeEvent(subject, { ...details, type, note });
      if (eventId) {
        const name = getFirstName(subject.student.name);
        showToast(t(`desk.toasts.recorded.${type}`, { name }), {
          action: {
            label: t('common.undo'),
            onPress: () => undoEvents(subject, type, [eventId]),
          },
        });
        onStored();
      }
    }

    return {
      checkIn: (entry: DeskEntry) =>
        recordEvent({ student: entry.student, date: today }, 'check_in', {
          isNewVisit: hasUnfinishedVisit(entry),
        }),
      checkOut: (entry: DeskEntry, note: string) =>
        recordEvent(entry, 'check_out', { note }),
      confirmPickup: (entry: DeskEntry, pickup: PickupDetails, note?: string) =>
        recordEvent(entry, 'pick_up', { ...pickup, note }),
      markAbsent: (entry: DeskEntry) =>
        recordEvent(entry, 'mark_absent', {
          slotId: entry.attendance?.slot?.id,
        }),
      undoLastChange({ attendance, ...subject }: DeskEntry) {
        if (
          attendance &&
          undoEvents(
            subject,
            getUndoableEventType(attendance),
            attendance.undoEventIds,
          )
        ) {
          onStored();
        }
      },
    };
  }, [dispatch, t, today, onStored]);
}
