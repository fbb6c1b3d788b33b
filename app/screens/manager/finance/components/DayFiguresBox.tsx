import { View } from 'react-native';

import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import { getCategoryLabel } from '../expenseCategories';
import { calculateProfit, type DayFigures } from '../financeDay';
import { FigureLine } from './FigureLine';

/** A day's revenue, expenses and profit, read-only. */
export function DayFiguresBox({ title, figures }: { title: string; figures: DayFigures }) {
  const t = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <View className="gap-1 rounded-xl bg-background px-3.5 py-3">
      <Text role="heading" variant="captionStrong" color="primary">
        {title}
      </Text>
      <FigureLine label={t('finance.revenue')} value={formatMoney(figures.revenueCents)} />
      {figures.expenses.map((expense, index) => (
        <FigureLine
          key={index}
          label={getCategoryLabel(expense.category, t)}
          value={formatMoney(0 - expense.amountCents)}
        />
      ))}
      <FigureLine isStrong label={t('finance.profit')} value={formatMoney(calculateProfit(figures))} />
    </View>
  );
}
