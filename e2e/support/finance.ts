import type { Page } from '@playwright/test';

import { getBusinessDate } from '../../app/screens/manager/finance/financeDay';
import { ORGANIZATION_TIMEZONE } from './environment';
import { openTab, type Organization } from './fixtures';

export async function openFinance(page: Page) {
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Finance/ }).click();
}

export function getDayPath({ venueIds }: Organization) {
  return `/finance/${venueIds[0]}_${getBusinessDate(Date.now(), ORGANIZATION_TIMEZONE)}`;
}
