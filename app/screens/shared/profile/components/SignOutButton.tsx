import { useState } from 'react';

import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { useAccount } from '../../../../hooks/useAccount';
import { useUnsentClockEventCount } from '../../../../hooks/useClock';
import { useQueuedReports } from '../../../../hooks/useQueuedReports';
import { useTranslation } from '../../../../i18n/useTranslation';

export function SignOutButton() {
  const t = useTranslation();
  const { signOut } = useAccount();
  const clockEventCount = useUnsentClockEventCount();
  const reportCount = useQueuedReports().length;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon="log-out-outline"
        label={t('account.signOut.action')}
        onPress={() => setIsConfirming(true)}
        className="mt-2"
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.action')}
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      >
        {clockEventCount > 0 && (
          <Banner tone="warning" message={t('clock.unsent.signOut', { count: clockEventCount })} />
        )}
        {reportCount > 0 && (
          <Banner tone="warning" message={t('reports.queue.signOut', { count: reportCount })} />
        )}
      </ConfirmSheet>
    </>
  );
}
