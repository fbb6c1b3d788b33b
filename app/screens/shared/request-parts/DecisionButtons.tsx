import { useState } from 'react';

import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import { CommentSheet } from '../../../components/CommentSheet';
import { useToast } from '../../../hooks/useToast';
import { useTranslation } from '../../../i18n/useTranslation';

interface Props {
  /** Names the request in the confirmation. */
  summary: string;
  compact?: boolean;
  /** Blocks approval, for example because of a conflict. */
  isApprovalDisabled?: boolean;
  onDecide: (isApproved: boolean, comment: string) => Promise<unknown>;
}

/** Reject and Approve, each confirmed with an optional comment. */
export function DecisionButtons({ summary, compact, isApprovalDisabled, onDecide }: Props) {
  const t = useTranslation();
  const toast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const [decision, setDecision] = useState<'approve' | 'reject'>('approve');

  function openSheet(selectedDecision: typeof decision) {
    setDecision(selectedDecision);
    setIsOpen(true);
  }

  async function submitDecision(comment: string) {
    await onDecide(decision === 'approve', comment);
    toast.showSuccess(t(`daysOff.${decision}.done`));
  }

  return (
    <>
      <Columns>
        <Button
          compact={compact}
          variant="secondary"
          label={t('daysOff.reject.action')}
          onPress={() => openSheet('reject')}
        />
        <Button
          compact={compact}
          label={t('daysOff.approve.action')}
          disabled={isApprovalDisabled}
          onPress={() => openSheet('approve')}
        />
      </Columns>
      <CommentSheet
        isOpen={isOpen}
        title={t(`daysOff.${decision}.title`)}
        message={summary}
        fieldLabel={t('daysOff.comment')}
        confirmLabel={t(`daysOff.${decision}.action`)}
        isDestructive={decision === 'reject'}
        onSubmit={submitDecision}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
