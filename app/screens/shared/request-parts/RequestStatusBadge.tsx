import { Badge } from '../../../components/Badge';
import { useTranslation } from '../../../i18n/useTranslation';
import { requestStatusTones } from '../../../theme/requestAppearance';

export function RequestStatusBadge({ status }: { status: keyof typeof requestStatusTones }) {
  const t = useTranslation();
  return <Badge label={t(`daysOff.status.${status}`)} tone={requestStatusTones[status]} />;
}
