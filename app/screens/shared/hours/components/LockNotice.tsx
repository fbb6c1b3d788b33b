import { View } from 'react-native';

import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { useProfile } from '../../../../context/ProfileContext';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import type { DateRange } from '../../../../utils/date';

/** Renders only if payroll is locked for some of `period`. */
export function LockNotice({ period }: { period: DateRange }) {
  const t = useTranslation();
  const { formatDate } = useFormatter();
  const lockedThrough = useProfile().organization.payrollLockedThrough;
  if (!lockedThrough || lockedThrough < period.from) return null;

  return (
    <View accessible className="flex-row items-center gap-2 rounded-xl bg-neutralTint px-3.5 py-2.5">
      <Icon name="lock-closed" size={16} color="neutral" />
      <Text variant="captionStrong" color="neutral" className="flex-1">
        {t('payroll.lockedThrough', { date: formatDate(lockedThrough, 'withYear') })}
      </Text>
    </View>
  );
}
