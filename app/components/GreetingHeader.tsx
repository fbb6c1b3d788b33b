import { View } from 'react-native';

import { useProfile } from '../context/ProfileContext';
import { useFormatter } from '../hooks/useFormatter';
import { useNow } from '../hooks/useNow';
import { useTranslation } from '../i18n/useTranslation';
import { getDateOf, getTimeOfDayOf } from '../utils/date';
import { getFirstName } from '../utils/text';
import { Logo } from './Logo';
import { NotificationBell } from './NotificationBell';
import { HeaderSurface } from './ScreenHeader';
import { Text } from './Text';

function getDayPeriod(timeOfDay: string) {
  if (timeOfDay < '05:00' || timeOfDay >= '18:00') return 'evening';
  return timeOfDay < '12:00' ? 'morning' : 'afternoon';
}

export function GreetingHeader() {
  const t = useTranslation();
  const now = useNow();
  const { displayName } = useProfile();
  const { formatDate, timeZone } = useFormatter();
  return (
    <HeaderSurface>
      <View className="flex-row items-center gap-3">
        <Logo size={44} />
        <View className="flex-1">
          <Text role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {t(`common.greeting.${getDayPeriod(getTimeOfDayOf(now, timeZone))}`, {
              name: getFirstName(displayName),
            })}
          </Text>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
            {formatDate(getDateOf(now, timeZone), 'long')}
          </Text>
        </View>
        <NotificationBell />
      </View>
    </HeaderSurface>
  );
}
