import { useState } from 'react';

import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { Calendar } from '../../../../components/Calendar';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import { countDays, selectRangeDate, type DateRange } from '../../../../utils/date';
import { MAX_PERIOD_DAY_COUNT } from '../../../../utils/period';

interface Props {
  isOpen: boolean;
  period: DateRange;
  onChange: (period: DateRange) => void;
  onClose: () => void;
}

export function CustomPeriodSheet({ isOpen, period, onChange, onClose }: Props) {
  const t = useTranslation();

  function applyPeriod(selectedPeriod: DateRange) {
    onClose();
    onChange(selectedPeriod);
  }

  return (
    <Sheet isOpen={isOpen} title={t('payroll.period.chooseDates')} onClose={onClose}>
      <CustomPeriodForm initialPeriod={period} onApply={applyPeriod} />
    </Sheet>
  );
}

function CustomPeriodForm({
  initialPeriod,
  onApply,
}: {
  initialPeriod: DateRange;
  onApply: (period: DateRange) => void;
}) {
  const t = useTranslation();
  const { formatDateRange } = useFormatter();
  const [selection, setSelection] = useState<DateRange>();
  const period = selection ?? initialPeriod;
  const isTooLong = countDays(period.from, period.to) > MAX_PERIOD_DAY_COUNT;

  return (
    <>
      <Text color="muted">{t('payroll.period.hint')}</Text>
      <Calendar
        from={period.from}
        to={period.to}
        onSelect={(date) => setSelection(selectRangeDate(selection, date))}
      />
      <Banner
        message={isTooLong ? t('payroll.period.tooLong', { limit: MAX_PERIOD_DAY_COUNT }) : undefined}
      />
      <Button
        label={t('payroll.period.show', { dates: formatDateRange(period.from, period.to) })}
        disabled={isTooLong}
        onPress={() => onApply(period)}
      />
    </>
  );
}
