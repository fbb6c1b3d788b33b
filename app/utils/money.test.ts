import amountCases from '../../backend/internal/money/testdata/amount_cases.json';
import { LOCALES, type Locale } from '../i18n/locales';
import { formatAmountInput, parseAmount } from './money';

test.each(amountCases)(
  'parses $text in $locale as the server does',
  ({ text, locale, expectedCents, expectedError }) => {
    expect(parseAmount(text, locale as Locale)).toEqual({ cents: expectedCents, error: expectedError });
  },
);

test.each(LOCALES)('parses its own form field text in %s', (locale) => {
  expect(parseAmount(formatAmountInput(120005, locale), locale)).toEqual({ cents: 120005 });
});
