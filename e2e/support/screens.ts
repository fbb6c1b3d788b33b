import type { Page } from '@playwright/test';

import { createTranslate, type TranslationKey } from '../../app/i18n/translate';
import type { Locale } from '../../app/i18n/locales';
import { expect } from './fixtures';

/** Selects the first control with this role, by its translated label or by a pattern of demo data. */
type Tap = [role: 'tab' | 'button' | 'radio', name: TranslationKey | RegExp];

export interface AppScreen {
  name: string;
  /** The taps that lead to the screen from Home. */
  taps: Tap[];
  /** The API path that loads the screen. Omitted for a screen without loading and error states. */
  apiPath?: string;
  /** True if `taps` also work in an organization without demo data, where they show the empty state. */
  hasEmptyState?: boolean;
}

const schedule: Tap = ['tab', 'common.tab.schedule'];
const previous: Tap = ['button', 'common.previous'];
const requests: Tap = ['tab', 'common.tab.requests'];
const report: Tap = ['tab', 'common.tab.report'];
const profile: Tap = ['tab', 'common.tab.profile'];
const notifications: Tap = ['button', 'notifications.title'];
const myHours: Tap = ['button', 'clock.home.thisWeek'];
const myCorrections: Tap[] = [myHours, ['button', 'timeReview.own.title']];
const availability: Tap[] = [requests, ['button', 'availability.title']];

const team: Tap = ['tab', 'common.tab.team'];
const inbox: Tap = ['tab', 'common.tab.inbox'];
const more: Tap = ['tab', 'common.tab.more'];
const hours: Tap[] = [team, ['tab', 'common.section.hours'], previous];
const requestsInbox: Tap[] = [inbox, ['tab', 'common.section.requests']];
const finance: Tap[] = [more, ['button', 'account.more.finance']];
const timeReview: Tap[] = [more, ['button', 'account.more.timeReview']];
const correctionRequests: Tap[] = [...timeReview, ['tab', 'timeReview.review.requests']];
const timeEntry: Tap[] = [...timeReview, ['button', /Chloé/]];

function describeList(name: string, apiPath: string, taps: Tap[]): AppScreen {
  return { name, apiPath, taps, hasEmptyState: true };
}

/** Every screen after sign-in and the main sheets, by the demo account that opens them. */
export const screensByAccount: Record<'staff' | 'owner', AppScreen[]> = {
  staff: [
    describeList('home', '/me/shifts', []),
    describeList('my-schedule', '/me/shifts', [schedule, ['button', 'common.next']]),
    describeList('my-hours', '/me/hours', [myHours, previous]),
    describeList('my-corrections', '/me/correction-requests', myCorrections),
    describeList('requests', '/me/day-offs', [requests]),
    describeList('requests-shifts', '/me/shift-transfers', [requests, ['tab', 'shiftTransfers.section']]),
    describeList('availability', '/me/availability', availability),
    describeList('own-reports', '/me/reports', [report, ['tab', 'reports.myReports']]),
    describeList('notifications', '/notifications', [notifications]),
    { name: 'own-report', apiPath: '/reports/{id}', taps: [notifications, ['button', /Grinder/]] },
    { name: 'shift', apiPath: '/shifts/{id}', taps: [['button', /Barista|Bartender/]] },
    { name: 'clock-explanation', taps: [['button', 'clock.clockIn']] },
    { name: 'correction-form', taps: [...myCorrections, ['button', 'timeReview.request.missingEntry']] },
    { name: 'day-off-form', taps: [requests, ['button', 'daysOff.form.title']] },
    { name: 'availability-day', taps: [...availability, ['button', 'availability.day.status.available']] },
    { name: 'report-form', taps: [report] },
    { name: 'profile', taps: [profile] },
    { name: 'profile-language', taps: [profile, ['button', 'account.profile.language']] },
    { name: 'change-password', taps: [profile, ['button', 'account.password.title']] },
  ],
  owner: [
    describeList('manager-home', '/pending-actions', []),
    describeList('builder', '/shifts', [schedule]),
    describeList('live-board', '/live-board', [team]),
    describeList('hours', '/hours', hours),
    describeList('reports-inbox', '/reports', [inbox]),
    describeList('requests-inbox', '/day-offs', requestsInbox),
    describeList('finance', '/finance', [...finance, previous]),
    describeList('finance-comparison', '/finance/comparison', [
      ...finance,
      ['button', 'finance.comparison.title'],
    ]),
    describeList('time-review', '/time-entries/flagged', timeReview),
    describeList('time-review-requests', '/correction-requests', correctionRequests),
    { name: 'employee-hours', apiPath: '/hours/{id}', taps: [...hours, ['button', /Ben Keller/]] },
    { name: 'report', taps: [inbox, ['button', /Ice machine/]] },
    { name: 'day-off', apiPath: '/day-offs/{id}', taps: [...requestsInbox, ['button', /Ana Ruiz/]] },
    { name: 'time-entry', apiPath: '/time-entries/{id}', taps: timeEntry },
    {
      name: 'correction',
      apiPath: '/correction-requests/{id}',
      taps: [...correctionRequests, ['button', /Eva/]],
    },
    { name: 'builder-form', taps: [schedule, ['button', 'common.template.custom']] },
    { name: 'hours-export', taps: [...hours, previous, previous, ['button', 'payroll.export.action']] },
    { name: 'hours-dates', taps: [...hours, ['button', 'payroll.period.chooseDates']] },
    { name: 'finance-expense', taps: [...finance, ['button', 'finance.addExpense']] },
    { name: 'absence', taps: [...requestsInbox, ['button', 'daysOff.absence.action']] },
    { name: 'entry-correction', taps: [...timeEntry, ['button', 'timeReview.entry.correct']] },
    { name: 'manual-entry', taps: [...timeReview, ['button', 'timeReview.manual.title']] },
    { name: 'more', taps: [more] },
    // Last, because the app keeps the selected venue across a restart.
    {
      name: 'shift-transfer',
      apiPath: '/shift-transfers/{id}',
      taps: [...requestsInbox, ['button', 'common.venue'], ['radio', /Corner Café/], ['button', /Katarzyna/]],
    },
  ],
};

export const screenAccounts = ['staff', 'owner'] as const;

/** Opens `screen` from Home. */
export async function openScreen(page: Page, screen: AppScreen, locale: Locale = 'en') {
  const t = createTranslate(locale);
  for (const [role, name] of screen.taps) {
    await page
      .getByRole(role, { name: name instanceof RegExp ? name : t(name) })
      .first()
      .click();
  }
}

export function waitForData(page: Page) {
  return expect(page.getByRole('progressbar')).toHaveCount(0);
}

/** Restarts the app for each of `screens`, opens it with its data, and calls `visit` with its name. */
export async function visitScreens(
  page: Page,
  screens: AppScreen[],
  visit: (name: string) => Promise<unknown>,
  locale: Locale = 'en',
) {
  for (const screen of screens) {
    await page.reload();
    await expect(page.getByRole('tablist')).toBeVisible();
    await openScreen(page, screen, locale);
    await waitForData(page);
    await visit(screen.name);
  }
}
