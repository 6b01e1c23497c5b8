import type { Page } from '@playwright/test';

/** Sets the stand-in's permission, which is otherwise granted, before the first page load. */
export function setInitialPermission(page: Page, permission: 'undetermined' | 'denied') {
  return page.addInitScript((value) => {
    if (!localStorage.getItem('notificationPermission'))
      localStorage.setItem('notificationPermission', value);
  }, permission);
}

export async function answerPermissionPrompt(page: Page, answer: 'Allow' | 'Refuse') {
  const prompt = page.getByRole('dialog', { name: 'Notification permission' });
  await prompt.getByRole('button', { name: answer }).click();
}

export function runBackgroundTask(page: Page) {
  return page.evaluate('runBackgroundTask()');
}
