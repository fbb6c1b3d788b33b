import { z } from 'zod';

import { useFormatter } from '../../../hooks/useFormatter';
import type { TranslationKey } from '../../../i18n/translate';
import { useLocale, useTranslation } from '../../../i18n/useTranslation';
import { formatAmountInput, MAX_AMOUNT_CENTS, parseAmount, type AmountError } from '../../../utils/money';

const EXAMPLE_CENTS = 120050;

const errorKeys: Record<AmountError, TranslationKey> = {
  amount_invalid: 'finance.amountError.invalid',
  amount_negative: 'finance.amountError.negative',
  amount_too_many_decimals: 'finance.amountError.tooManyDecimals',
  amount_too_large: 'finance.amountError.tooLarge',
};

/** Returns the form rule that turns a typed amount into cents. */
export function useAmountRule() {
  const t = useTranslation();
  const locale = useLocale();
  const { formatMoney } = useFormatter();
  return z.string().transform((text, context) => {
    const { cents, error } = parseAmount(text, locale);
    if (error === undefined) return cents;
    const params = {
      example: formatAmountInput(EXAMPLE_CENTS, locale),
      limit: formatMoney(MAX_AMOUNT_CENTS),
    };
    context.addIssue({ code: 'custom', message: t(errorKeys[error], params) });
    return z.NEVER;
  });
}
