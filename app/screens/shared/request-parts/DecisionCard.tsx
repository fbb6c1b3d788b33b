import { Avatar } from '../../../components/Avatar';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Quote } from '../../../components/Quote';
import { useTranslation } from '../../../i18n/useTranslation';
import { requestStatusTones } from '../../../theme/requestAppearance';

interface Props {
  status: keyof typeof requestStatusTones;
  decidedByName: string | undefined;
  comment: string;
}

/** Who decided a request, with their comment. Nothing renders while it is undecided. */
export function DecisionCard({ status, decidedByName, comment }: Props) {
  const t = useTranslation();
  if (!decidedByName || (status !== 'approved' && status !== 'rejected' && status !== 'cancelled'))
    return null;
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={decidedByName} />}
        title={t(`daysOff.decidedBy.${status}`, { name: decidedByName })}
      >
        <Quote text={comment} />
      </ListRow>
    </ListCard>
  );
}
