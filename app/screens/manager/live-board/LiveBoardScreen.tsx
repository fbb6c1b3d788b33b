import { useNavigation } from '@react-navigation/native';
import { useState, type PropsWithChildren } from 'react';

import type { Schemas } from '../../../api/types';
import { ListCard } from '../../../components/Card';
import { EmptyState, NoVenueState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useProfile } from '../../../context/ProfileContext';
import { useLiveBoard } from '../../../hooks/useLiveBoard';
import { useVenueFilter } from '../../../hooks/useSelectedVenue';
import { useTranslation } from '../../../i18n/useTranslation';
import { joinDetails } from '../../../utils/text';
import { TeamHeader } from '../team/TeamHeader';
import { MissedRow, MissingRow, UpcomingRow, WorkingRow } from './components/BoardRows';
import { ShiftActionsSheet } from './components/ShiftActionsSheet';
import { useUpdateTimeText } from './components/useUpdateTimeText';

export function LiveBoardScreen() {
  const venueId = useVenueFilter();
  const query = useLiveBoard(venueId);
  const hasVenue = useProfile().venues.length > 0;
  return (
    <Screen header={<TeamHeader section="liveBoard" />}>
      <ScrollContent>
        {hasVenue ? (
          <QueryView query={query}>{(board) => <Board board={board} showsVenue={!venueId} />}</QueryView>
        ) : (
          <NoVenueState />
        )}
      </ScrollContent>
    </Screen>
  );
}

function Board({ board, showsVenue }: { board: Schemas['LiveBoard']; showsVenue: boolean }) {
  const { working, missing, upcoming, missed = [], generatedAt } = board;
  const t = useTranslation();
  const navigation = useNavigation();
  const formatUpdateTime = useUpdateTimeText();
  // The shift outlives `isSheetOpen`, so that the sheet keeps its content while it closes.
  const [selectedShift, setSelectedShift] = useState<Schemas['LiveBoardShift']>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectShift(shift: Schemas['LiveBoardShift']) {
    setSelectedShift(shift);
    setIsSheetOpen(true);
  }

  return (
    <>
      <Text variant="caption" color="muted" className="-my-2 text-center">
        {formatUpdateTime(generatedAt)}
      </Text>
      <BoardSection title={t('timeReview.board.missing')} count={missing.length}>
        {missing.map((shift) => (
          <MissingRow
            key={shift.shiftId}
            shift={shift}
            showsVenue={showsVenue}
            onPress={() => selectShift(shift)}
          />
        ))}
      </BoardSection>
      <BoardSection title={t('timeReview.board.working')} count={working.length}>
        {working.map((entry) => (
          <WorkingRow key={entry.entryId} entry={entry} generatedAt={generatedAt} showsVenue={showsVenue} />
        ))}
      </BoardSection>
      <BoardSection title={t('timeReview.board.missed')} count={missed.length}>
        {missed.map((shift) => (
          <MissedRow
            key={shift.shiftId}
            shift={shift}
            showsVenue={showsVenue}
            onPress={() => selectShift(shift)}
          />
        ))}
      </BoardSection>
      <BoardSection title={t('timeReview.board.upcoming')} count={upcoming.length}>
        {upcoming.map((shift) => (
          <UpcomingRow
            key={shift.shiftId}
            shift={shift}
            showsVenue={showsVenue}
            onPress={() => selectShift(shift)}
          />
        ))}
      </BoardSection>
      {working.length + missing.length + missed.length + upcoming.length === 0 && (
        <EmptyState
          icon="moon-outline"
          title={t('timeReview.board.nobody')}
          message={t('timeReview.board.emptyMessage')}
          action={{
            label: t('timeReview.board.openSchedule'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Schedule' }),
          }}
        />
      )}
      {selectedShift && (
        <ShiftActionsSheet
          shift={selectedShift}
          hasEnded={Date.parse(selectedShift.endAt) <= Date.parse(generatedAt)}
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function BoardSection({ title, count, children }: PropsWithChildren<{ title: string; count: number }>) {
  if (count === 0) return null;
  return (
    <>
      <SectionHeader title={joinDetails(title, String(count))} />
      <ListCard>{children}</ListCard>
    </>
  );
}
