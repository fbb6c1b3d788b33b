import type { Schemas } from '../api/types';
import type { Translate } from '../i18n/translate';
import { palettes } from '../theme/theme';
import { getDateOf } from './date';
import type { Formatter } from './formatter';
import { joinDetails } from './text';

const colors = palettes.light;

const styles = `
  @page { size: A4 landscape; margin: 12mm; }
  body { margin: 0; color: ${colors.text}; font: 10pt/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif;
    -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  header { display: flex; justify-content: space-between; gap: 24pt; padding-bottom: 10pt; border-bottom: 2pt solid ${colors.action}; }
  header div:last-child { text-align: right; }
  h1 { margin: 0; font-size: 20pt; }
  h2 { margin: 4pt 0 0; font-size: 13pt; }
  p { margin: 2pt 0 0; color: ${colors.muted}; }
  .notice { margin-top: 10pt; padding: 6pt 8pt; border-radius: 4pt; color: ${colors.warning}; background: ${colors.warningTint}; }
  table { width: 100%; margin: 10pt 0; border-collapse: collapse; font-variant-numeric: tabular-nums; }
  tr { break-inside: avoid; }
  th, td { padding: 5pt 6pt; border-bottom: 0.5pt solid ${colors.border}; text-align: right; }
  th { color: ${colors.muted}; font-size: 8.5pt; vertical-align: bottom; }
  th:nth-child(-n+2), td:nth-child(-n+2) { text-align: left; }
  td:nth-child(2) { width: 26%; overflow-wrap: anywhere; }
  td:nth-child(2), td:last-child { font-weight: 600; }
  tbody tr:last-child td { border: 0; background: ${colors.background}; font-weight: 700; }
  footer { font-size: 8.5pt; }`;

function escapeHtml(text: string) {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** All text enters the document through this function, so a name such as `<b>` stays text. */
function buildTextElement(tagName: string, text: string, className?: string) {
  return `<${tagName}${className ? ` class="${className}"` : ''}>${escapeHtml(text)}</${tagName}>`;
}

function buildTableRow(cellTagName: 'th' | 'td', cells: string[]) {
  return `<tr>${cells.map((cell) => buildTextElement(cellTagName, cell)).join('')}</tr>`;
}

function roundToHundredthsOfHour(minutes: number) {
  return Math.round((minutes * 100) / 60);
}

function buildTable({ rows, totals }: Schemas['PayrollSheet'], t: Translate, formatter: Formatter) {
  const hoursFormat = new Intl.NumberFormat(formatter.languageTag, {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  const formatHours = (minutes: number) => hoursFormat.format(roundToHundredthsOfHour(minutes) / 100);
  const sumColumn = (getValue: (row: Schemas['HoursRow']) => number) =>
    rows.reduce((sum, row) => sum + getValue(row), 0);
  const dayOffTypes = ['vacation', 'sick', 'personal'] as const;
  const headings = [
    t('payroll.pdf.employeeNumber'),
    t('payroll.pdf.name'),
    t('payroll.pdf.hourlyRate'),
    t('payroll.pdf.regularHours'),
    t('payroll.pdf.overtimeHours'),
    ...dayOffTypes.map((type) => t(`payroll.dayOffType.${type}`)),
    t('payroll.cost'),
  ];
  const employeeRows = rows.map((row) => [
    row.employeeNumber ?? '',
    row.userName,
    row.hourlyRatesCents.map(formatter.formatMoney).join(' → '),
    formatHours(row.regularMinutes),
    formatHours(row.overtimeMinutes),
    ...dayOffTypes.map((type) => String(row.daysOff[type])),
    formatter.formatMoney(row.costCents),
  ]);
  // Each total is the sum of the rounded cells above it. It goes in tbody, because a printed tfoot repeats on every page.
  const totalRow = [
    '',
    t('payroll.total'),
    '',
    hoursFormat.format(sumColumn((row) => roundToHundredthsOfHour(row.regularMinutes)) / 100),
    hoursFormat.format(sumColumn((row) => roundToHundredthsOfHour(row.overtimeMinutes)) / 100),
    ...dayOffTypes.map((type) => String(sumColumn((row) => row.daysOff[type]))),
    formatter.formatMoney(totals.costCents),
  ];
  const bodyRows = [...employeeRows, totalRow].map((cells) => buildTableRow('td', cells));
  return `<table><thead>${buildTableRow('th', headings)}</thead><tbody>${bodyRows.join('')}</tbody></table>`;
}

/** Returns the printable payroll sheet as a self-contained HTML document. */
export function buildPayrollHtml(sheet: Schemas['PayrollSheet'], t: Translate, formatter: Formatter) {
  const formatFullDate = (date: string) => formatter.formatDate(date, 'withYear');
  const lockedThrough = sheet.organization.payrollLockedThrough;
  const lockNote =
    lockedThrough &&
    lockedThrough >= sheet.from &&
    t('payroll.lockedThrough', { date: formatFullDate(lockedThrough) });
  const createdText = `${formatFullDate(getDateOf(sheet.createdAt, formatter.timeZone))}, ${formatter.formatTime(sheet.createdAt)}`;
  const partialNote = t('payroll.export.partial', { date: formatFullDate(sheet.to) });

  return `<!DOCTYPE html>
<html lang="${escapeHtml(formatter.languageTag)}">
<head><meta charset="utf-8">${buildTextElement('title', t('payroll.pdf.title'))}<style>${styles}</style></head>
<body>
<header>
  <div>${buildTextElement('h1', t('payroll.pdf.title'))}${buildTextElement('p', `${formatFullDate(sheet.from)} – ${formatFullDate(sheet.to)}`)}</div>
  <div>${buildTextElement('h2', sheet.organization.name)}${buildTextElement('p', joinDetails(...sheet.venueNames))}</div>
</header>
${sheet.isPartial ? buildTextElement('p', partialNote, 'notice') : ''}
${buildTable(sheet, t, formatter)}
<footer>
  ${buildTextElement('p', t('payroll.pdf.explanation'))}
  ${buildTextElement('p', joinDetails(t('payroll.pdf.created', { time: createdText }), lockNote))}
</footer>
</body>
</html>`;
}
