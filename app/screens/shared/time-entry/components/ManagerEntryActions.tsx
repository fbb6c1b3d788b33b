import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '../../../../api/types';
import { Button } from '../../../../components/Button';
import { Columns } from '../../../../components/Columns';
import { useAcceptEntry } from '../../../../hooks/useTimeEntries';
import { useToast } from '../../../../hooks/useToast';
import { useTranslation } from '../../../../i18n/useTranslation';

export function ManagerEntryActions({ entry }: { entry: Schemas['TimeEntry'] }) {
  const t = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const acceptEntry = useAcceptEntry(entry.id);
  const isOpen = entry.status === 'open';
  const isClockOutMissed = entry.flags.includes('missedClockOut');
  const canAccept = entry.flags.length > 0 && !(isOpen && isClockOutMissed);
  // Accepting a missed clock-out pays zero minutes, so correcting it is the main action.
  const isAcceptPrimary = canAccept && !isClockOutMissed;

  function acceptAsRecorded() {
    acceptEntry
      .mutateAsync({ version: entry.version })
      .then(() => toast.showSuccess(t('timeReview.entry.accepted')), toast.showError);
  }

  return (
    <Columns>
      <Button
        label={t(isOpen ? 'timeReview.entry.closeOrCorrect' : 'timeReview.entry.correct')}
        variant={isAcceptPrimary ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('TimeEntryCorrection', { entryId: entry.id })}
      />
      {canAccept && (
        <Button
          label={t(isClockOutMissed ? 'timeReview.entry.acceptWithoutHours' : 'timeReview.entry.accept')}
          variant={isAcceptPrimary ? 'primary' : 'secondary'}
          isLoading={acceptEntry.isPending}
          onPress={acceptAsRecorded}
        />
      )}
    </Columns>
  );
}
