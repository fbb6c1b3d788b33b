import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps } from 'react';

import { NoVenueState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { PeriodNavigator } from '../../../components/PeriodNavigator';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { VenuePicker } from '../../../components/VenuePicker';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useNow';
import { useScheduleWeek } from '../../../hooks/useScheduleWeek';
import { useSelectedVenue } from '../../../hooks/useSelectedVenue';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ScreenProps, TabParamList } from '../../../navigation/types';
import { addDays, getWeekStart } from '../../../utils/date';
import { BuilderMenu } from './components/BuilderMenu';
import { GridSkeleton } from './components/GridSkeleton';
import { WeekBuilder } from './components/WeekBuilder';
import { useViewSettings } from './useViewSettings';

export function ScheduleBuilderScreen({ route }: ScreenProps<'Schedule'>) {
  const t = useTranslation();
  const { formatDateRange } = useFormatter();
  const navigation = useNavigation<BottomTabNavigationProp<TabParamList, 'Schedule'>>();
  const venue = useSelectedVenue();
  const currentWeek = getWeekStart(useToday());
  const settings = useViewSettings();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const week = route.params?.week ?? currentWeek;
  const showWeek = (monday: string) => navigation.setParams({ week: monday });

  if (!venue) {
    return (
      <Screen header={<ScreenHeader title={t('common.tab.schedule')} />}>
        <NoVenueState />
      </Screen>
    );
  }
  const headerActions = (
    <>
      <VenuePicker />
      <IconButton
        icon="ellipsis-horizontal"
        label={t('builder.menu.title')}
        onPress={() => setIsMenuOpen(true)}
        className="-mr-2.5"
      />
    </>
  );
  return (
    <Screen
      offlineMessage={t('builder.offline')}
      header={
        <ScreenHeader title={t('common.tab.schedule')} trailing={headerActions}>
          <PeriodNavigator
            label={formatDateRange(week, addDays(week, 6))}
            onPrevious={() => showWeek(addDays(week, -7))}
            onNext={() => showWeek(addDays(week, 7))}
            onPressLabel={week === currentWeek ? undefined : () => showWeek(currentWeek)}
          />
        </ScreenHeader>
      }
    >
      <WeekLoader
        key={`${venue.id} ${week}`}
        venue={venue}
        week={week}
        settings={settings}
        menu={{ isOpen: isMenuOpen, onClose: () => setIsMenuOpen(false) }}
      />
    </Screen>
  );
}

function WeekLoader(props: Omit<ComponentProps<typeof WeekBuilder>, 'storedWeek'>) {
  const query = useScheduleWeek(props.venue.id, props.week);
  return (
    <>
      <QueryView query={query} skeleton={<GridSkeleton />}>
        {(storedWeek) => <WeekBuilder {...props} storedWeek={storedWeek} />}
      </QueryView>
      {/* The link to the manager's own shifts works without the week, for example offline. */}
      {!query.data && <BuilderMenu {...props.menu} week={props.week} actions={[]} />}
    </>
  );
}
