import { useState } from 'react';

import { Button } from '../../../../components/Button';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { useAccount } from '../../../../hooks/useAccount';
import { useTranslation } from '../../../../i18n/useTranslation';

export function SignOutButton() {
  const t = useTranslation();
  const { signOut } = useAccount();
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
      />
    </>
  );
}
