import { useState } from 'react';

import type { Schemas } from '../../../../api/types';
import { Banner } from '../../../../components/Banner';
import { ListCard } from '../../../../components/Card';
import { DateBlock } from '../../../../components/DateBlock';
import { ListRow } from '../../../../components/ListRow';
import { SectionHeader } from '../../../../components/SectionHeader';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import { joinDetails } from '../../../../utils/text';
import { ReassignShiftSheet } from '../../../manager/schedule/components/ReassignShiftSheet';

interface Props {
  impact: Schemas['DayOffImpact'];
  isApproved: boolean;
}

/** The requester's shifts on the days off. Once these are approved, tapping a shift reassigns or cancels it. */
export function AffectedShifts({ impact: { shifts, otherVenueShiftCount }, isApproved }: Props) {
  const t = useTranslation();
  const { formatTimeRange } = useFormatter();
  const [selectedShiftId, setSelectedShiftId] = useState<string>();

  return (
    <>
      <SectionHeader title={t('daysOff.impact.shiftsTitle')} />
      {shifts.length === 0 && otherVenueShiftCount === 0 && (
        <Banner tone="success" message={t('daysOff.impact.noShifts')} />
      )}
      {shifts.length > 0 && (
        <>
          {isApproved && <Banner tone="warning" message={t('daysOff.impact.reassignHint')} />}
          <ListCard>
            {shifts.map((shift) => (
              <ListRow
                key={shift.id}
                leading={<DateBlock date={shift.date} />}
                title={formatTimeRange(shift.startAt, shift.endAt)}
                subtitle={joinDetails(
                  shift.positionName,
                  shift.venueName,
                  shift.status === 'draft' && t('daysOff.impact.draft'),
                )}
                onPress={isApproved ? () => setSelectedShiftId(shift.id) : undefined}
              />
            ))}
          </ListCard>
        </>
      )}
      {otherVenueShiftCount > 0 && (
        <Banner
          tone="primary"
          message={t('daysOff.impact.otherVenueShifts', { count: otherVenueShiftCount })}
        />
      )}
      <ReassignShiftSheet shiftId={selectedShiftId} onClose={() => setSelectedShiftId(undefined)} />
    </>
  );
}
