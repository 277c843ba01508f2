import { useState } from 'react';
import { showErrorToast } from '../../components/feedback/toast';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import {
  useSetParentSignalMutation,
  type AttendanceSchema,
  type SignalBody,
} from '../../redux/api/generated-api';
import { canSendSignal, type KidSummary } from './kids';

type Signal = SignalBody['signal'];

export type SignalSender = ReturnType<typeof useSignalSender>;

/** Sends one signal for all of kids whose visits allow it, and tracks where that failed. */
export function useSignalSender(kids: KidSummary[] = []) {
  const now = useCurrentTime();
  const [setParentSignal] = useSetParentSignalMutation();
  const [latestSignal, setLatestSignal] = useState<Signal>();
  const [failedVisits, setFailedVisits] = useState<AttendanceSchema[]>([]);
  const isEnabled = (attendance: AttendanceSchema) =>
    canSendSignal(attendance, now);

  const [sendSignal, isSending] = useAsyncAction(async (signal: Signal) => {
    const visits = kids.flatMap(kid => kid.attendances).filter(isEnabled);
    setLatestSignal(signal);
    setFailedVisits([]);
    const results = await Promise.all(
      visits.map(visit =>
        setParentSignal({ id: visit.studentId, signalBody: { signal } }),
      ),
    );
    setFailedVisits(visits.filter((_visit, index) => results[index]?.error));
    // The card's own notice can be outside the viewport, or on a sibling's card.
    const failedResult = results.find(result => result.error);
    if (failedResult) {
      showErrorToast(failedResult.error);
    }
  });

  function getFailedSignal({ id, signalAt }: AttendanceSchema) {
    // A changed signalAt means that a signal has reached the desk since the attempt began.
    const hasFailed = failedVisits.some(
      visit => visit.id === id && visit.signalAt === signalAt,
    );
    return hasFailed ? latestSignal : undefined;
  }

  return {
    sendSignal,
    isEnabled,
    getFailedSignal,
    pendingSignal: isSending ? latestSignal : undefined,
  };
}
