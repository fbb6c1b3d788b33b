import { useState } from 'react';
import { View } from 'react-native';

import { isAwaitingFirstResponse } from '../../../api/queryClient';
import { Skeleton } from '../../../components/Skeleton';
import { useClockStatus } from '../../../hooks/useClock';
import { useUpcomingShifts } from '../../../hooks/useOwnShifts';
import { useTranslation } from '../../../i18n/useTranslation';
import { CompactClockCard, FullClockCard } from './components/ClockCardLayouts';
import { ClockSheet } from './components/ClockSheet';
import { MissedClockOutSheet } from './components/MissedClockOutSheet';
import { RefusedTimeCard } from './components/RefusedTimeCard';
import { ShiftNoteCard } from './components/ShiftNoteCard';
import { useClockFlow } from './useClockFlow';
import { useClockSummary } from './useClockSummary';

/** The user's clock status with its one action, followed by any refused times and the shift's note. */
export function ClockCard({ compact }: { compact?: boolean }) {
  const t = useTranslation();
  const { isLoading, openEntry, pendingEvents, refusedTimes } = useClockStatus();
  const shiftsQuery = useUpcomingShifts();
  const summary = useClockSummary(openEntry, shiftsQuery.data);
  const flow = useClockFlow(shiftsQuery.data ?? []);
  /** The clientId of the entry whose missed clock-out is being asked about. */
  const [questionedClientId, setQuestionedClientId] = useState<string | null>(null);

  if (isLoading || isAwaitingFirstResponse(shiftsQuery)) {
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')}>
        <Skeleton className={compact ? 'h-20 rounded-2xl' : 'h-52 rounded-[20px]'} />
      </View>
    );
  }

  function getAction() {
    switch (summary.state) {
      case 'clockedOut':
        return { label: t('clock.clockIn'), icon: 'location', onPress: flow.startClockIn } as const;
      case 'clockedIn':
        return {
          label: t('clock.clockOut'),
          icon: 'log-out-outline',
          onPress: () => flow.startClockOut(summary.entry),
        } as const;
      case 'clockOutMissed':
        return {
          label: t('clock.missed.question'),
          icon: 'time-outline',
          onPress: () => setQuestionedClientId(summary.entry.clientId),
        } as const;
    }
  }

  function skipQuestion() {
    setQuestionedClientId(null);
    flow.startClockIn();
  }

  const shiftNote = summary.state === 'clockOutMissed' ? undefined : summary.shift?.note;
  const Layout = compact ? CompactClockCard : FullClockCard;
  const action = flow.isLocating
    ? { ...getAction(), label: t('clock.locating'), isLoading: true }
    : getAction();
  return (
    <>
      <Layout summary={summary} action={action} isWaitingToSync={pendingEvents.length > 0} />
      {refusedTimes.map((time) => (
        <RefusedTimeCard key={time.clientId} time={time} />
      ))}
      {shiftNote ? <ShiftNoteCard note={shiftNote} /> : null}
      <ClockSheet flow={flow} />
      {summary.state === 'clockOutMissed' && (
        <MissedClockOutSheet
          key={summary.entry.clientId}
          isOpen={questionedClientId === summary.entry.clientId}
          entry={summary.entry}
          shiftEndAt={summary.shift?.endAt}
          onClose={() => setQuestionedClientId(null)}
          onSkip={skipQuestion}
        />
      )}
    </>
  );
}
