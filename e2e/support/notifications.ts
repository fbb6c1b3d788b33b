import type { Page } from '@playwright/test';

export function openNotifications(page: Page) {
  return page.getByRole('button', { name: /^Notifications/ }).click();
}
