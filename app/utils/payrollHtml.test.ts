import { buildHoursRow, buildPayrollSheet } from '../../dev/fake-api/payroll';
import type { Schemas } from '../api/types';
import type { Locale } from '../i18n/locales';
import { createTranslate } from '../i18n/translate';
import { createFormatter } from './formatter';
import { buildPayrollHtml } from './payrollHtml';

function buildHtml(overrides: Partial<Schemas['PayrollSheet']>, locale: Locale = 'en') {
  const languageTag = locale === 'en' ? 'en-GB' : locale;
  const formatter = createFormatter({
    languageTag,
    uses24HourClock: true,
    timeZone: 'Europe/Berlin',
    currency: 'EUR',
  });
  return buildPayrollHtml(buildPayrollSheet(overrides), createTranslate(locale), formatter);
}

test('lists the number, rates, decimal hours, days off and cost of an employee', () => {
  const daysOff = { vacation: 2, sick: 1, personal: 0 };
  const row = buildHoursRow({
    employeeNumber: '007',
    hourlyRatesCents: [1000, 1200],
    overtimeMinutes: 315,
    daysOff,
  });

  const cells = ['007', 'Ben Keller', '€10.00 → €12.00', '40.00', '5.25', '2', '1', '0', '€475.00'];
  expect(buildHtml({ rows: [row] })).toContain(cells.map((cell) => `<td>${cell}</td>`).join(''));
});

test('escapes markup in every text that users enter', () => {
  const text = '<b>=SUM(A1)';

  const html = buildHtml({
    organization: { ...buildPayrollSheet().organization, name: text },
    venueNames: [text],
    rows: [buildHoursRow({ userName: text, employeeNumber: text })],
  });

  expect(html).not.toContain('<b>');
  expect(html.match(/&#60;b&#62;=SUM\(A1\)/g)).toHaveLength(4);
});

test('says when the period has not ended', () => {
  expect(buildHtml({ isPartial: true })).toContain('The export runs through 11 October 2026.');
});

test('uses the decimal mark of the language', () => {
  expect(buildHtml({}, 'de')).toContain('<td>40,00</td>');
});

test('totals the rounded hours that it shows', () => {
  const row = buildHoursRow({ regularMinutes: 50 });

  expect(buildHtml({ rows: [row, row, row] })).toContain('<td>Total</td><td></td><td>2.49</td>');
});
