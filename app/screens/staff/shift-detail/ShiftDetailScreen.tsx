import { useNavigation } from '@react-navigation/native';

import { hasErrorCode } from '../../../api/errors';
import type { Schemas } from '../../../api/types';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ScrollContent } from '../../../components/ScrollContent';
import { ListSkeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { useProfile } from '../../../context/ProfileContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { useShift } from '../../../hooks/useShift';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ScreenProps } from '../../../navigation/types';
import { getWeekStart } from '../../../utils/date';
import { OfferShiftAction } from './components/OfferShiftAction';
import { ShiftDetails } from './components/ShiftDetails';

export function ShiftDetailScreen({ route }: ScreenProps<'ShiftDetail'>) {
  const t = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const query = useShift(route.params.shiftId);
  const isRemoved = hasErrorCode(query.error, 'not_found');

  return (
    <Screen
      header={<ScreenHeader title={t('mySchedule.shift')} />}
      footer={query.data && !isRemoved && <ShiftActions shift={query.data} />}
    >
      <ScrollContent>
        {isRemoved ? (
          <EmptyState
            icon="calendar-clear-outline"
            title={t('mySchedule.removedTitle')}
            message={t('mySchedule.removedMessage')}
            action={{ label: t('mySchedule.title'), onPress: () => navigation.navigate('MySchedule') }}
          />
        ) : (
          <QueryView query={query} skeleton={<ListSkeleton rowCount={3} />}>
            {(shift) => (
              <>
                {shift.status === 'cancelled' && <Banner message={t('mySchedule.cancelled')} />}
                <Card>
                  <Text role="heading" variant="heading">
                    {formatDate(shift.date, 'long')}
                  </Text>
                  <ShiftDetails shift={shift} />
                </Card>
              </>
            )}
          </QueryView>
        )}
      </ScrollContent>
    </Screen>
  );
}

function ShiftActions({ shift }: { shift: Schemas['ShiftSummary'] & { userId?: string } }) {
  const t = useTranslation();
  const navigation = useNavigation();
  const isOwnShift = shift.userId === useProfile().id;
  return (
    <>
      {isOwnShift && <OfferShiftAction shift={shift} />}
      <Button
        compact
        variant="plain"
        label={t('mySchedule.showWeek')}
        onPress={() => navigation.navigate('MySchedule', { week: getWeekStart(shift.date) })}
      />
    </>
  );
}
