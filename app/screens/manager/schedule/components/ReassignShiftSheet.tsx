import { useState } from 'react';
import { View } from 'react-native';

import type { Schemas } from '../../../../api/types';
import { Avatar } from '../../../../components/Avatar';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { ListCard } from '../../../../components/Card';
import { Icon } from '../../../../components/Icon';
import { ListRow } from '../../../../components/ListRow';
import { QueryView } from '../../../../components/QueryView';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useReassignShift, useShiftCandidates } from '../../../../hooks/useShiftReassignment';
import { useToast } from '../../../../hooks/useToast';
import { useTranslation } from '../../../../i18n/useTranslation';
import { getFirstName, joinDetails } from '../../../../utils/text';
import type { Shift } from '../scheduleWeek';
import { formatHours } from '../shiftText';
import { RemoveShiftButton } from './RemoveShiftButton';
import { WarningLines } from './ShiftRow';

const INITIAL_CANDIDATE_COUNT = 5;

interface Props {
  /** The sheet is open while this is set. */
  shiftId: string | undefined;
  /** Receives the shift as it was before. */
  onReassigned?: (previous: Shift) => void;
  /** Called when the shift has been reassigned or cancelled, and when the user dismisses the sheet. */
  onClose: () => void;
}

/** Lists who is free to take a shift, and offers to leave it unassigned or to cancel it instead. */
export function ReassignShiftSheet({ shiftId, ...callbacks }: Props) {
  const t = useTranslation();
  // Keeps the content while the sheet closes.
  const [shownShiftId, setShownShiftId] = useState(shiftId);
  if (shiftId && shiftId !== shownShiftId) setShownShiftId(shiftId);

  return (
    <Sheet isOpen={shiftId !== undefined} title={t('builder.reassign.title')} onClose={callbacks.onClose}>
      {shownShiftId && <CandidateLoader key={shownShiftId} shiftId={shownShiftId} {...callbacks} />}
    </Sheet>
  );
}

function CandidateLoader({ shiftId, ...callbacks }: Props & { shiftId: string }) {
  const query = useShiftCandidates(shiftId);
  return <QueryView query={query}>{(data) => <CandidateList {...data} {...callbacks} />}</QueryView>;
}

interface ListProps extends Omit<Props, 'shiftId'> {
  shift: Shift;
  candidates: Schemas['ShiftCandidate'][];
}

function CandidateList({ shift, candidates, onReassigned, onClose }: ListProps) {
  const t = useTranslation();
  const toast = useToast();
  const { formatDate, formatTimeRange } = useFormatter();
  const reassignment = useReassignShift(shift);
  const [selectedUserId, setSelectedUserId] = useState<string>();
  const [showsAll, setShowsAll] = useState(false);
  const shownCandidates = showsAll ? candidates : candidates.slice(0, INITIAL_CANDIDATE_COUNT);

  function reassignShift(userId: string | undefined) {
    reassignment.mutateAsync(userId).then(({ userName }) => {
      toast.showSuccess(
        userName ? t('builder.reassign.done', { name: userName }) : t('builder.reassign.unassigned'),
      );
      onReassigned?.(shift);
      onClose();
    }, toast.showError);
  }

  return (
    <>
      <Text color="muted" className="-mt-3">
        {joinDetails(
          formatDate(shift.date, 'short'),
          formatTimeRange(shift.startAt, shift.endAt),
          shift.positionName,
          shift.userName,
        )}
      </Text>
      {candidates.length === 0 && <Banner tone="warning" message={t('builder.reassign.nobodyFree')} />}
      <View className="-mx-4">
        <ListCard>
          {shownCandidates.map((candidate) => (
            <CandidateRow
              key={candidate.userId}
              candidate={candidate}
              isSelected={candidate.userId === selectedUserId}
              isSaving={reassignment.isPending}
              onSelect={() => setSelectedUserId(candidate.userId)}
              onConfirm={() => reassignShift(candidate.userId)}
            />
          ))}
        </ListCard>
      </View>
      {shownCandidates.length < candidates.length && (
        <Button
          compact
          variant="plain"
          label={t('builder.reassign.showAll', { total: candidates.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {shift.userId && (
        <Button
          compact
          variant="secondary"
          label={t('builder.reassign.unassign')}
          disabled={reassignment.isPending}
          onPress={() => reassignShift(undefined)}
        />
      )}
      <RemoveShiftButton shift={shift} onRemoved={onClose} />
    </>
  );
}

interface RowProps {
  candidate: Schemas['ShiftCandidate'];
  isSelected: boolean;
  isSaving: boolean;
  onSelect: () => void;
  onConfirm: () => void;
}

/** Reassigning notifies people at once, so it takes a second tap. */
function CandidateRow({ candidate, isSelected, isSaving, onSelect, onConfirm }: RowProps) {
  const t = useTranslation();
  const { displayName, plannedMinutes, holdsPosition, warnings } = candidate;
  return (
    <View>
      <ListRow
        title={displayName}
        subtitle={joinDetails(
          t('builder.hoursThisWeek', { duration: formatHours(plannedMinutes, t) }),
          !holdsPosition && t('builder.reassign.otherPosition'),
        )}
        leading={<Avatar name={displayName} />}
        trailing={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? 'primary' : 'muted'}
          />
        }
        onPress={onSelect}
      >
        <WarningLines warnings={warnings} />
      </ListRow>
      {isSelected && (
        <Button
          compact
          label={t('builder.reassign.confirm', { name: getFirstName(displayName) })}
          isLoading={isSaving}
          onPress={onConfirm}
          className="mx-4 mb-3"
        />
      )}
    </View>
  );
}
