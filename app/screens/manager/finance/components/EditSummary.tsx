import { View } from 'react-native';

import { Banner } from '../../../../components/Banner';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useTranslation } from '../../../../i18n/useTranslation';
import { calculateProfit, type DayEdit } from '../financeDay';
import type { DayEditor } from '../useDayEditor';
import { DayFiguresBox } from './DayFiguresBox';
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
      <DayFiguresBox title={t('finance.conflict.savedVersion')} figures={day} />
      <DayFiguresBox title={t('finance.conflict.editedVersion')} figures={editedFigures} />
    </>
  );
}

/** Render it next to the save button, so that it is visible before a second tap overwrites the other change. */
export function ConflictBanner({ editor: { day, hasConflict } }: { editor: DayEditor }) {
  const t = useTranslation();
  if (!hasConflict) return null;
  const message = day.isEntered
    ? t('finance.conflict.message', { name: day.updatedByName ?? '' })
    : t('finance.conflict.cleared');
  return <Banner tone="warning" message={message} />;
}
