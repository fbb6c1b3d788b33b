import { View } from 'react-native';

import { Banner } from '../../../../components/Banner';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import { Text } from '../../../../components/Text';
import { getCategoryLabel } from '../expenseCategories';
import { calculateProfit, type DayEdit, type DayFigures } from '../financeDay';
import type { DayEditor } from '../useDayEditor';
import { FigureLine } from './FigureLine';

interface Props {
  editor: DayEditor;
  /** Undefined while the input is invalid. */
  edit: DayEdit | undefined;
}

/** The profit that the edit would give; after a conflict, both versions of the day. */
export function EditSummary({ editor: { day, hasConflict }, edit }: Props) {
  const t = useTranslation();
  const { formatMoney } = useFormatter();
  const editedFigures = edit?.(day) ?? day;

  if (!hasConflict) {
    return (
      <View className="rounded-xl bg-background px-3.5 py-3">
        <FigureLine
          isStrong
          label={t('finance.dayProfit')}
          value={formatMoney(calculateProfit(editedFigures))}
        />
      </View>
    );
  }
  return (
    <>
      <DayVersion title={t('finance.conflict.savedVersion')} figures={day} />
      <DayVersion title={t('finance.conflict.editedVersion')} figures={editedFigures} />
    </>
  );
}

/** Render it next to the save button, so that it is visible before a second tap overwrites the other change. */
export function ConflictBanner({ editor: { day, hasConflict } }: { editor: DayEditor }) {
  const t = useTranslation();
  if (!hasConflict) return null;
  return <Banner tone="warning" message={t('finance.conflict.message', { name: day.updatedByName ?? '' })} />;
}

function DayVersion({ title, figures }: { title: string; figures: DayFigures }) {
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
