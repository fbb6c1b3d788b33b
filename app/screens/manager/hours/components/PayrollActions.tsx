import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ListCard } from '../../../../components/Card';
import { IconCircle } from '../../../../components/IconCircle';
import { ListRow } from '../../../../components/ListRow';
import { Sheet } from '../../../../components/Sheet';
import { useProfile } from '../../../../context/ProfileContext';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useToday } from '../../../../hooks/useNow';
import type { HoursFilter } from '../../../../hooks/usePayroll';
import { useTranslation } from '../../../../i18n/useTranslation';
import { addDays } from '../../../../utils/date';
import { clampDate } from '../../../../utils/period';
import { LockForm } from './LockForm';
import { ReopenForm } from './ReopenForm';

/** Adding an entry and, for an owner, locking and reopening payroll. */
export function PayrollActions({ filter }: { filter: HoursFilter }) {
  const t = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { role, organization } = useProfile();
  const yesterday = addDays(useToday(), -1);
  const [openSheet, setOpenSheet] = useState<'lock' | 'reopen' | null>(null);
  const lockedThrough = organization.payrollLockedThrough;
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconCircle icon="add" />}
          title={t('payroll.addEntry')}
          subtitle={t('payroll.addEntryHint')}
          onPress={() =>
            navigation.navigate('ManualEntryForm', {
              venueId: filter.venueId,
              date: clampDate(yesterday, filter.from, filter.to),
            })
          }
        />
        {role === 'owner' && (!lockedThrough || lockedThrough < yesterday) && (
          <ListRow
            leading={<IconCircle icon="lock-closed-outline" tone="violet" />}
            title={t('payroll.lock.title')}
            subtitle={t('payroll.lock.hint')}
            onPress={() => setOpenSheet('lock')}
          />
        )}
        {role === 'owner' && lockedThrough && (
          <ListRow
            leading={<IconCircle icon="lock-open-outline" tone="warning" />}
            title={t('payroll.reopen.title')}
            subtitle={t('payroll.lockedThrough', { date: formatDate(lockedThrough) })}
            onPress={() => setOpenSheet('reopen')}
          />
        )}
      </ListCard>
      <Sheet isOpen={openSheet === 'lock'} title={t('payroll.lock.title')} onClose={closeSheet}>
        <LockForm period={filter} onClose={closeSheet} />
      </Sheet>
      <Sheet isOpen={openSheet === 'reopen'} title={t('payroll.reopen.title')} onClose={closeSheet}>
        <ReopenForm period={filter} onClose={closeSheet} />
      </Sheet>
    </>
  );
}
