import { ConfirmButton } from '../../../../components/ConfirmButton';
import { useTranslation } from '../../../../i18n/useTranslation';

/** Discards a draft or a queued report, after a confirmation. */
export function DiscardReportButton({ label, onDiscard }: { label: string; onDiscard: () => Promise<void> }) {
  const t = useTranslation();
  return (
    <ConfirmButton
      compact
      variant="secondary"
      label={label}
      title={t('reports.discard.title')}
      message={t('reports.discard.message')}
      confirmLabel={t('reports.discard.confirm')}
      onConfirm={onDiscard}
    />
  );
}
