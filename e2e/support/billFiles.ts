import type { Page } from '@playwright/test';

/** Covers the first load of the OCR models. */
export const READING_TIMEOUT_MS = 90_000;

const GAS_BILL_ROWS = {
  period: ['Periodo di fatturazione', '01/03/2026 - 30/04/2026'],
  consumption: ['Consumo fatturato', '112 Smc'],
  annualConsumption: ['Consumo annuo', '640 Smc'],
  amount: ['Totale da pagare', '148,10 €'],
  dueDate: ['Scadenza', '28/05/2026'],
};

/** Renders an invented gas bill, without the rows in `omittedRows`. */
export async function renderBillFile(
  page: Page,
  format: 'png' | 'pdf',
  omittedRows: (keyof typeof GAS_BILL_ROWS)[] = [],
) {
  const rows = Object.entries(GAS_BILL_ROWS)
    .filter(([name]) => !omittedRows.some((omittedRow) => omittedRow === name))
    .map(([, [label, value]]) => `<tr><td>${label}</td><th>${value}</th></tr>`);
  const billPage = await page
    .context()
    .browser()!
    .newPage({
      viewport: { width: 794, height: 1123 },
      deviceScaleFactor: 2,
      isMobile: false,
      colorScheme: 'light',
    });
  await billPage.setContent(`
    <style>
      body { margin: 56px; font: 19px sans-serif; color: #1c2b33 }
      h1 { color: #0b6b5d }
      td, th { padding: 18px 32px 18px 0; text-align: left; border-bottom: 1px solid #ccd }
    </style>
    <h1>Aniene Servizi</h1>
    <h2>Bolletta gas naturale</h2>
    <table>${rows.join('')}</table>`);
  const buffer = await (format === 'pdf' ? billPage.pdf() : billPage.screenshot());
  await billPage.close();
  return {
    name: `bill.${format}`,
    mimeType: format === 'pdf' ? 'application/pdf' : 'image/png',
    buffer,
  };
}
