import { GreetingHeader } from '../../../components/GreetingHeader';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { ClockCard } from '../../shared/clock/ClockCard';
import { useOfflineClockMessage } from '../../shared/clock/useOfflineClockMessage';
import { HomeTiles } from './components/HomeTiles';
import { NextShifts } from './components/NextShifts';

export function StaffHomeScreen() {
  const offlineMessage = useOfflineClockMessage();
  return (
    <Screen header={<GreetingHeader />} offlineMessage={offlineMessage}>
      <ScrollContent>
        <ClockCard />
        <HomeTiles />
        <NextShifts />
      </ScrollContent>
    </Screen>
  );
}
