import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { Chip, ChipGroup } from '../../../../components/Chip';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { Field } from '../../../../components/Field';
import { Sheet } from '../../../../components/Sheet';
import { FormTextField } from '../../../../components/TextField';
import { useFormatter } from '../../../../hooks/useFormatter';
import { useSubmit } from '../../../../hooks/useSubmit';
import { useToast } from '../../../../hooks/useToast';
import { useLocale, useTranslation } from '../../../../i18n/useTranslation';
import { createOptionalTextRule, createRequiredTextRule } from '../../../../utils/formRules';
import { formatAmountInput } from '../../../../utils/money';
import { joinDetails } from '../../../../utils/text';
import { getCategoryLabel, PRESET_CATEGORIES } from '../expenseCategories';
import { createExpenseEdit, type Expense, type FinanceDay } from '../financeDay';
import { useAmountRule } from '../useAmountRule';
import { useDayEditor } from '../useDayEditor';
import { ConflictBanner, EditSummary } from './EditSummary';

interface Props {
  day: FinanceDay;
  /** Omit it to add an expense. */
  expense?: Expense;
  isOpen: boolean;
  onClose: () => void;
}

export function ExpenseSheet({ day, expense, isOpen, onClose }: Props) {
  const t = useTranslation();
  const locale = useLocale();
  const toast = useToast();
  const { currency, formatMoney } = useFormatter();
  const editor = useDayEditor(day, onClose);
  const [deletionStep, setDeletionStep] = useState<'confirming' | 'saving' | null>(null);
  const schema = z
    .object({ amount: useAmountRule(), category: createRequiredTextRule(t), note: createOptionalTextRule(t) })
    .transform(({ amount, category, note }) =>
      createExpenseEdit(expense, { amountCents: amount, category, note }),
    );
  const form = useForm({
    resolver: zodResolver(schema, {}, { raw: true }),
    defaultValues: {
      amount: expense ? formatAmountInput(expense.amountCents, locale) : '',
      category: expense?.category ?? 'drinks',
      note: expense?.note ?? '',
    },
  });
  const pendingEdit = schema.safeParse(useWatch({ control: form.control })).data;
  const { submit, isSubmitting, errorMessage } = useSubmit(form, (values) =>
    editor.saveEdit(schema.parse(values)),
  );
  const categories = [...new Set([...PRESET_CATEGORIES, ...(expense ? [expense.category] : [])])];

  async function deleteExpense() {
    setDeletionStep('saving');
    await editor.saveEdit(createExpenseEdit(expense, undefined)).catch(toast.showError);
    setDeletionStep(null);
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        title={t(expense ? 'finance.editExpense' : 'finance.addExpense')}
        onClose={onClose}
        footer={
          <>
            <ConflictBanner editor={editor} />
            <Banner message={errorMessage} />
            <Button
              label={t(editor.hasConflict ? 'finance.conflict.save' : 'common.save')}
              isLoading={isSubmitting}
              onPress={submit}
            />
            {expense && (
              <Button
                compact
                label={t('finance.deleteExpense')}
                variant="danger"
                onPress={() => setDeletionStep('confirming')}
              />
            )}
          </>
        }
      >
        <FormTextField
          control={form.control}
          name="amount"
          label={t('finance.amount', { currency })}
          keyboardType="decimal-pad"
          selectTextOnFocus
        />
        <Controller
          control={form.control}
          name="category"
          render={({ field }) => (
            <Field label={t('finance.categoryLabel')}>
              <ChipGroup>
                {categories.map((category) => (
                  <Chip
                    key={category}
                    label={getCategoryLabel(category, t)}
                    isSelected={category === field.value}
                    onPress={() => field.onChange(category)}
                  />
                ))}
              </ChipGroup>
            </Field>
          )}
        />
        <FormTextField
          control={form.control}
          name="note"
          label={t('finance.note')}
          onSubmitEditing={submit}
        />
        <EditSummary editor={editor} edit={pendingEdit} />
      </Sheet>
      {expense && (
        <ConfirmSheet
          isDestructive
          isOpen={deletionStep !== null}
          isLoading={deletionStep === 'saving'}
          title={t('finance.deleteQuestion')}
          message={joinDetails(getCategoryLabel(expense.category, t), formatMoney(expense.amountCents))}
          confirmLabel={t('finance.delete')}
          onConfirm={deleteExpense}
          onClose={() => setDeletionStep(null)}
        />
      )}
    </>
  );
}
