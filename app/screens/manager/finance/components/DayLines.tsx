import { useState } from 'react';

import { Button } from '../../../../components/Button';
import { ListCard } from '../../../../components/Card';
import { IconCircle } from '../../../../components/IconCircle';
import { ListRow } from '../../../../components/ListRow';
import { Text } from '../../../../components/Text';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import { getCategoryIcon, getCategoryLabel } from '../expenseCategories';
import { MAX_EXPENSE_COUNT, type FinanceDay } from '../financeDay';
import { ExpenseSheet } from './ExpenseSheet';
import { RevenueSheet } from './RevenueSheet';

/** The revenue, or an expense by index. The index after the last expense adds one. */
type Line = 'revenue' | number;

/** The day's revenue and expenses. Each opens a sheet that saves it. */
export function DayLines({ day }: { day: FinanceDay }) {
  const t = useTranslation();
  const { formatMoney } = useFormatter();
  // The day as it was when the sheet opened: a refetch must not hide a conflicting change.
  const [target, setTarget] = useState<{ day: FinanceDay; line: Line }>();
  const [isOpen, setIsOpen] = useState(false);
  const sheetProps = { isOpen, onClose: () => setIsOpen(false) };
  // A dismissed sheet keeps its input until another line or version is opened.
  const sheetKey = `${target?.day.version} ${target?.line}`;

  function openLine(line: Line) {
    setTarget({ day, line });
    setIsOpen(true);
  }

  return (
    <>
      <ListCard>
        <ListRow
          leading={<IconCircle icon="cash-outline" tone="success" />}
          title={t('finance.revenue')}
          subtitle={t(day.isEntered ? 'finance.tapToEdit' : 'finance.tapToEnter')}
          trailing={
            day.isEntered && (
              <Text variant="heading" tabular>
                {formatMoney(day.revenueCents)}
              </Text>
            )
          }
          onPress={() => openLine('revenue')}
        />
        {day.expenses.map((expense, index) => (
          <ListRow
            key={index}
            leading={<IconCircle icon={getCategoryIcon(expense.category)} tone="neutral" />}
            title={getCategoryLabel(expense.category, t)}
            subtitle={expense.note}
            trailing={
              <Text variant="label" tabular>
                {formatMoney(0 - expense.amountCents)}
              </Text>
            }
            onPress={() => openLine(index)}
          />
        ))}
        {day.expenses.length < MAX_EXPENSE_COUNT && (
          <Button
            compact
            variant="plain"
            icon="add"
            label={t('finance.addExpense')}
            onPress={() => openLine(day.expenses.length)}
          />
        )}
      </ListCard>
      {target?.line === 'revenue' && <RevenueSheet key={sheetKey} day={target.day} {...sheetProps} />}
      {typeof target?.line === 'number' && (
        <ExpenseSheet
          key={sheetKey}
          day={target.day}
          expense={target.day.expenses[target.line]}
          {...sheetProps}
        />
      )}
    </>
  );
}
