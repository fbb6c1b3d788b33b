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
  const canAccept = entry.flags.length > 0 && !(isOpen && entry.flags.includes('missedClockOut'));

  function acceptAsRecorded() {
    acceptEntry
      .mutateAsync({ version: entry.version })
      .then(() => toast.showSuccess(t('timeReview.entry.accepted')), toast.showError);
  }

  return (
    <Columns>
      <Button
        label={t(isOpen ? 'timeReview.entry.closeOrCorrect' : 'timeReview.entry.correct')}
        variant={canAccept ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('TimeEntryCorrection', { entryId: entry.id })}
      />
      {canAccept && (
        <Button
          label={t('timeReview.entry.accept')}
          isLoading={acceptEntry.isPending}
          onPress={acceptAsRecorded}
        />
      )}
    </Columns>
  );
}
