import type { Schemas } from '../../../../api/types';
import { Badge } from '../../../../components/Badge';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { Tone } from '../../../../theme/theme';

const statusTones: Record<Schemas['CorrectionRequestStatus'], Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
};

export function CorrectionStatusBadge({ status }: { status: Schemas['CorrectionRequestStatus'] }) {
  const t = useTranslation();
  return <Badge label={t(`timeReview.requestStatus.${status}`)} tone={statusTones[status]} />;
}
