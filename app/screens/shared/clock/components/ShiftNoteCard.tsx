import { ListCard } from '../../../../components/Card';
import { IconCircle } from '../../../../components/IconCircle';
import { ListRow } from '../../../../components/ListRow';
import { Quote } from '../../../../components/Quote';
import { useTranslation } from '../../../../i18n/useTranslation';

export function ShiftNoteCard({ note }: { note: string }) {
  const t = useTranslation();
  return (
    <ListCard>
      <ListRow
        leading={<IconCircle icon="document-text-outline" tone="violet" />}
        title={t('mySchedule.note')}
      >
        <Quote text={note} />
      </ListRow>
    </ListCard>
  );
}
