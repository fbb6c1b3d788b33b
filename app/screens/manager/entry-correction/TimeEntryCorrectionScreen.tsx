import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { hasErrorCode } from '../../../api/errors';
import type { Schemas } from '../../../api/types';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useFormatter } from '../../../hooks/useFormatter';
import { useCorrectEntry } from '../../../hooks/useTimeEntries';
import { useToast } from '../../../hooks/useToast';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ScreenProps } from '../../../navigation/types';
import { toEntryTimes } from '../../../utils/entryTimes';
import { EntryForm } from '../../shared/time-entry/components/EntryForm';
import type { EntryFormResult } from '../../shared/time-entry/components/entryFormSchema';
import { RecordedEntryRow } from '../../shared/time-entry/components/RecordedEntryRow';
import { WithTimeEntry } from '../../shared/time-entry/components/WithTimeEntry';

export function TimeEntryCorrectionScreen({ route }: ScreenProps<'TimeEntryCorrection'>) {
  const t = useTranslation();
  return (
    <WithTimeEntry entryId={route.params.entryId} title={t('timeReview.correction.title')}>
      {({ entry }) => <CorrectionForm entry={entry} />}
    </WithTimeEntry>
  );
}

function CorrectionForm({ entry }: { entry: Schemas['TimeEntry'] }) {
  const t = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const { timeZone } = useFormatter();
  const correctEntry = useCorrectEntry(entry.id);
  // A live update replaces `entry` but not the input. Saving the version that the form started from makes
  // the server refuse once, so the manager learns of the other change before overwriting it.
  const [version, setVersion] = useState(entry.version);

  async function saveCorrection({ times, reason }: EntryFormResult) {
    try {
      await correctEntry.mutateAsync({ ...times, reason, version });
    } catch (error) {
      if (hasErrorCode(error, 'stale_version')) setVersion((error.details as Schemas['TimeEntry']).version);
      throw error;
    }
    toast.showSuccess(t('timeReview.correction.done'));
    navigation.goBack();
  }

  return (
    <EntryForm
      header={<ScreenHeader title={t('timeReview.correction.title')} />}
      submitLabel={t('common.save')}
      reasonHint={t('timeReview.form.employeeSeesReason')}
      defaults={{
        venueId: entry.venueId,
        userId: entry.userId,
        times: toEntryTimes(entry.clockInAt, entry.clockOutAt, timeZone),
      }}
      original={entry}
      isClockOutOptional={entry.status === 'open' && !entry.flags.includes('missedClockOut')}
      renderLeadingFields={() => <RecordedEntryRow entry={entry} />}
      onSave={saveCorrection}
    />
  );
}
