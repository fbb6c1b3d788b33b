import type { Schemas } from '../../../../api/types';
import { Avatar } from '../../../../components/Avatar';
import { Banner } from '../../../../components/Banner';
import { ListCard } from '../../../../components/Card';
import { ListRow } from '../../../../components/ListRow';
import { SectionHeader } from '../../../../components/SectionHeader';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import { joinDetails } from '../../../../utils/text';
import { RequestStatusBadge } from '../../request-parts/RequestStatusBadge';

export function AbsentColleagues({ colleagues }: { colleagues: Schemas['AbsentColleague'][] }) {
  const t = useTranslation();
  const { formatDateRange } = useFormatter();
  return (
    <>
      <SectionHeader title={t('daysOff.impact.colleaguesTitle')} />
      {colleagues.length === 0 ? (
        <Banner tone="success" message={t('daysOff.impact.noColleagues')} />
      ) : (
        <ListCard>
          {colleagues.map(({ dayOffId, userName, from, to, status, sharesPosition }) => (
            <ListRow
              key={dayOffId}
              leading={<Avatar name={userName} />}
              title={userName}
              subtitle={joinDetails(
                formatDateRange(from, to),
                sharesPosition && t('daysOff.impact.samePosition'),
              )}
              trailing={<RequestStatusBadge status={status} />}
            />
          ))}
        </ListCard>
      )}
    </>
  );
}
