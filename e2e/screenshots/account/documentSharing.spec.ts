import type { Page } from '@playwright/test';

import { english } from '../../../src/i18n/en';
import { italian } from '../../../src/i18n/it';
import { sendChatMessage } from '../../support/chats';
import { buildPdfFile, importDocument, waitForPdfViewer } from '../../support/documents';
import { openBuyerApp, test } from '../../support/documentSharing';
import { expect } from '../../support/fixtures';
import { confirmRecoveryCode, setUpVault } from '../../support/vault';

test('sharing, opening and revoking', async ({ page, chat, locale, translate, saveScreenshot }) => {
  test.slow();
  const { buyer, buyerPage, threadId, homeId } = chat;
  const texts = (locale === 'it-IT' ? italian : english).documents;
  const documentName = new RegExp(`^${texts.types.floor_plan}`);
  const pressButton = (targetPage: Page, key: string) =>
    targetPage.getByRole('button', { name: translate(key), exact: true }).click();
  const openShareSheet = async (targetPage: Page) => {
    await pressButton(targetPage, 'chat:composer.openMenu');
    await targetPage.getByText(translate('chat:composer.shareDocument')).click();
  };
  const waitForText = (targetPage: Page, key: string) =>
    expect(targetPage.getByText(translate(key), { exact: true })).toBeVisible();

  await sendChatMessage(buyer, threadId, 'Buongiorno, potrebbe mandarmi la planimetria?');
  await setUpVault(page);
  await page.goto(`/homes/${homeId}?section=documents`);
  await importDocument(page, await buildPdfFile('Atto di compravendita', 14), 'deed', texts);
  await importDocument(page, await buildPdfFile('Planimetria catastale'), 'floor_plan', texts);
  await page.goto(`/chats/${threadId}`);
  await openShareSheet(page);
  await waitForText(page, 'documentSharing:noKey.title');
  await saveScreenshot('sharing-no-key');
  await page.keyboard.press('Escape');

  await openBuyerApp(chat);
  await openShareSheet(buyerPage);
  await waitForText(buyerPage, 'documentSharing:noHomes.title');
  await saveScreenshot('sharing-no-homes', buyerPage);
  await buyerPage.keyboard.press('Escape');

  await openShareSheet(page);
  await waitForText(page, 'documentSharing:fingerprint.own');
  await saveScreenshot('sharing-picker');
  await page.getByRole('button', { name: documentName }).click();
  await saveScreenshot('sharing-summary');
  await pressButton(page, 'documentSharing:sheet.submit');
  await waitForText(page, 'documentSharing:revoke.action');
  await saveScreenshot('sharing-sent');
  await saveScreenshot('sharing-received', buyerPage);

  await buyerPage.getByRole('button', { name: documentName }).click();
  await confirmRecoveryCode(buyerPage);
  await expect(buyerPage.getByRole('document', { name: documentName })).toBeVisible();
  await waitForPdfViewer(buyerPage);
  await saveScreenshot('sharing-viewer', buyerPage);

  await page.getByText(translate('documentSharing:revoke.action')).click();
  await saveScreenshot('sharing-revoke');
  await pressButton(page, 'documentSharing:revoke.confirm');
  await waitForText(buyerPage, 'documentSharing:unavailable.title');
  await saveScreenshot('sharing-revoked');
  await saveScreenshot('sharing-unavailable', buyerPage);
});
