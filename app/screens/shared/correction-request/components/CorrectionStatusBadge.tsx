import type { Schemas } from '../../../../api/types';
import { Badge } from '../../../../components/Badge';
import { useTranslation } from '../../../../i18n/useTranslation';
import { requestStatusTones } from '../../../../theme/requestAppearance';

export function CorrectionStatusBadge({ status }: { status: Schemas['CorrectionRequestStatus'] }) {
  const t = useTranslation();
  return <Badge label={t(`timeReview.requestStatus.${status}`)} tone={requestStatusTones[status]} />;
}
