import { useNavigation } from '@react-navigation/native';

import { hasErrorCode } from '../../../api/errors';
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
  const profile = useProfile();
  const { formatDate } = useFormatter();
  const query = useShift(route.params.shiftId);

  return (
    <Screen header={<ScreenHeader title={t('mySchedule.shift')} />}>
      <ScrollContent>
        {hasErrorCode(query.error, 'not_found') ? (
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
                {shift.userId === profile.id && <OfferShiftAction shift={shift} />}
                <Button
                  variant="plain"
                  label={t('mySchedule.showWeek')}
                  onPress={() => navigation.navigate('MySchedule', { week: getWeekStart(shift.date) })}
                />
              </>
            )}
          </QueryView>
        )}
      </ScrollContent>
    </Screen>
  );
}
