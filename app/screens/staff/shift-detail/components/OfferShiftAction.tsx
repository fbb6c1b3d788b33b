import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Schemas } from '../../../../api/types';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { CommentSheet } from '../../../../components/CommentSheet';
import { useNow } from '../../../../hooks/useNow';
import { useOfferShift, useOwnActiveTransfers } from '../../../../hooks/useShiftTransfers';
import { useToast } from '../../../../hooks/useToast';
import { useTranslation } from '../../../../i18n/useTranslation';

interface Props {
  shift: Schemas['ShiftSummary'];
  /** Called before another screen opens, so that an enclosing sheet can close. */
  onNavigate?: () => void;
}

/** Offers the user's upcoming shift to their colleagues, or links to its active offer. */
export function OfferShiftAction({ shift, onNavigate }: Props) {
  const t = useTranslation();
  const toast = useToast();
  const now = useNow();
  const navigation = useNavigation();
  const { data: transfers } = useOwnActiveTransfers();
  const { mutateAsync: offerShift } = useOfferShift();
  const [isOpen, setIsOpen] = useState(false);
  const transfer = transfers?.find((candidate) => candidate.shift.id === shift.id);

  function openTransfer(transferId: string) {
    onNavigate?.();
    navigation.navigate('ShiftTransferDetail', { transferId });
  }

  async function submitOffer(note: string) {
    // No clientId is needed: the server refuses a second active offer of the same shift.
    await offerShift({ shiftId: shift.id, note });
    toast.showSuccess(t('shiftTransfers.offer.done'));
  }

  if (shift.status !== 'published' || Date.parse(shift.startAt) <= now) return null;
  return (
    <>
      {transfer ? (
        <>
          <Banner tone="primary" message={t('shiftTransfers.offer.stillYours')} />
          <Button
            variant="secondary"
            label={t('shiftTransfers.offer.view')}
            onPress={() => openTransfer(transfer.id)}
          />
        </>
      ) : (
        <Button
          variant="tinted"
          icon="swap-horizontal"
          label={t('shiftTransfers.offer.action')}
          onPress={() => setIsOpen(true)}
        />
      )}
      <CommentSheet
        isOpen={isOpen}
        title={t('shiftTransfers.offer.action')}
        message={t('shiftTransfers.offer.message')}
        fieldLabel={t('shiftTransfers.offer.note')}
        confirmLabel={t('shiftTransfers.offer.confirm')}
        onSubmit={submitOffer}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
