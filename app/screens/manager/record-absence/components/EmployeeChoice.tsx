import type { Schemas } from '../../../../api/types';
import { Avatar } from '../../../../components/Avatar';
import { ListCard } from '../../../../components/Card';
import { EmptyState } from '../../../../components/EmptyState';
import { ListRow } from '../../../../components/ListRow';
import { SectionHeader } from '../../../../components/SectionHeader';
import { Text } from '../../../../components/Text';
import { useProfile } from '../../../../context/ProfileContext';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useToday } from '../../../../hooks/useNow';
import { useTranslation } from '../../../../i18n/useTranslation';
import { canDecideFor } from '../../../../utils/requestAccess';
import { joinDetails } from '../../../../utils/text';

interface Props {
  week: Schemas['ScheduleWeek'];
  userId: string | undefined;
  onChange: (userId: string | undefined) => void;
}

/** Lists the venue's employees, those with a shift today first, and collapses to the selected one. */
export function EmployeeChoice({ week, userId, onChange }: Props) {
  const t = useTranslation();
  const today = useToday();
  const profile = useProfile();
  const { formatTimeRange } = useFormatter();
  const employees = week.employees.filter(
    ({ id, isSchedulable }) => isSchedulable && canDecideFor(profile, id),
  );
  const selectedEmployee = employees.find(({ id }) => id === userId);
  const findTodayShift = (employeeId: string) =>
    week.items.find((shift) => shift.userId === employeeId && shift.date === today);

  function renderEmployee({ id, displayName }: Schemas['ScheduleEmployee']) {
    const shift = findTodayShift(id);
    const isSelected = id === userId;
    return (
      <ListRow
        key={id}
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={shift && joinDetails(formatTimeRange(shift.startAt, shift.endAt), shift.positionName)}
        trailing={
          isSelected && (
            <Text variant="label" color="primary">
              {t('daysOff.absence.change')}
            </Text>
          )
        }
        onPress={() => onChange(isSelected ? undefined : id)}
      />
    );
  }

  function renderSection(title: string, members: Schemas['ScheduleEmployee'][]) {
    if (members.length === 0) return null;
    return (
      <>
        <SectionHeader title={title} />
        <ListCard>{members.map(renderEmployee)}</ListCard>
      </>
    );
  }

  if (selectedEmployee) return <ListCard>{renderEmployee(selectedEmployee)}</ListCard>;
  if (employees.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title={t('daysOff.absence.emptyTitle')}
        message={t('daysOff.absence.emptyMessage')}
      />
    );
  }
  return (
    <>
      <Text color="muted">{t('daysOff.absence.prompt')}</Text>
      {renderSection(
        t('daysOff.absence.workingToday'),
        employees.filter(({ id }) => findTodayShift(id)),
      )}
      {renderSection(
        t('daysOff.absence.notWorkingToday'),
        employees.filter(({ id }) => !findTodayShift(id)),
      )}
    </>
  );
}
