import { openRoute } from '../../routes/navigation';
import type { RouteGroup } from '../../routes/routeGroup';
import { appraiseHome } from '../../support/appraisals';
import { buildPdfFile, getDocumentTexts, importDocument } from '../../support/documents';
import { runJob } from '../../support/jobs';
import { setUpVault } from '../../support/vault';

const RENOVATION = {
  areaM2: 80,
  rooms: 3,
  bathrooms: 1,
  includesKitchen: true,
  works: ['floors', 'bathrooms', 'wiring', 'painting'],
  finish: 'standard',
  expectedCost: 3,
};

export const homesGroup: RouteGroup = {
  name: 'homes',
  routes: [
    { name: 'dashboard', path: '/', loads: 'startupData', hasEmptyState: true },
    { name: 'alerts', path: '/alerts', loads: 'screenData', hasEmptyState: true },
    { name: 'home-new', path: '/homes/new' },
    { name: 'home', path: '/homes/[homeId]', loads: 'startupData', hasEmptyState: true },
    {
      name: 'home-value',
      path: '/homes/[homeId]?section=value',
      loads: 'screenData',
      hasEmptyState: true,
    },
    {
      name: 'home-documents',
      path: '/homes/[homeId]?section=documents',
      loads: 'screenData',
      hasEmptyState: true,
    },
    { name: 'home-services', path: '/homes/[homeId]?section=services' },
    { name: 'home-edit', path: '/homes/[homeId]/edit' },
    {
      name: 'appraisal-job',
      path: '/homes/[homeId]/appraisal/jobs/[appraisalJobId]',
      loads: 'screenData',
      redirects: true,
    },
    { name: 'appraisal-accuracy', path: '/appraisal-accuracy', loads: 'screenData' },
    { name: 'document-new', path: '/homes/[homeId]/documents/new' },
    {
      name: 'document',
      path: '/homes/[homeId]/documents/[documentId]',
      loads: 'screenData',
      showsPdf: true,
    },
    { name: 'document-edit', path: '/homes/[homeId]/documents/[documentId]/edit' },
    {
      name: 'quotes',
      path: '/homes/[homeId]/renovation',
      loads: 'screenData',
      hasEmptyState: true,
    },
    { name: 'quote-new', path: '/homes/[homeId]/renovation/new' },
    { name: 'quote', path: '/homes/[homeId]/renovation/[quoteId]', loads: 'screenData' },
    {
      name: 'quote-job',
      path: '/homes/[homeId]/renovation/jobs/[quoteJobId]',
      loads: 'screenData',
    },
    { name: 'vault', path: '/vault', hasEmptyState: true, redirects: true },
    { name: 'recovery-code', path: '/vault/recovery-code' },
  ],

  async addRecords(page, account, { homeId }) {
    const appraisalJob = await appraiseHome(account, homeId);
    const quoteJob = await runJob(account, '/ai/renovation', { homeId, ...RENOVATION });
    await setUpVault(page);
    await openRoute(page, `/homes/${homeId}?section=documents`);
    const upload = page.waitForResponse(/\/documents\/.+\/content/);
    await importDocument(
      page,
      await buildPdfFile('Atto di compravendita'),
      'deed',
      await getDocumentTexts(page),
    );
    await upload;
    const { items: documents } = await account.callApi('GET', `/homes/${homeId}/documents`);
    return {
      appraisalJobId: appraisalJob.id,
      quoteJobId: quoteJob.id,
      quoteId: quoteJob.result.id,
      documentId: documents[0].id,
    };
  },
};
