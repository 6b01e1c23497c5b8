import type { RouteGroup } from '../../routes/routeGroup';
import { renderBillFile } from '../../support/billFiles';
import { runJob } from '../../support/jobs';

export const financesGroup: RouteGroup = {
  name: 'finances',
  routes: [
    { name: 'portfolio', path: '/portfolio', loads: 'startupData', hasEmptyState: true },
    {
      name: 'home-finances',
      path: '/homes/[homeId]?section=finances',
      loads: 'screenData',
      hasEmptyState: true,
    },
    { name: 'ownership', path: '/homes/[homeId]/ownership', hasEmptyState: true },
    { name: 'bills', path: '/homes/[homeId]/bills', loads: 'screenData', hasEmptyState: true },
    {
      name: 'bill-category',
      path: '/homes/[homeId]/bills/categories/[category]',
      loads: 'screenData',
    },
    { name: 'bill-new', path: '/homes/[homeId]/bills/new' },
    { name: 'bill', path: '/homes/[homeId]/bills/[billId]', loads: 'screenData' },
    { name: 'bill-job', path: '/homes/[homeId]/bills/jobs/[billJobId]', loads: 'screenData' },
    { name: 'entries', path: '/homes/[homeId]/entries', loads: 'screenData', hasEmptyState: true },
    { name: 'entry-new', path: '/homes/[homeId]/entries/new' },
    { name: 'entry', path: '/homes/[homeId]/entries/[entryId]', loads: 'screenData' },
    {
      name: 'statement',
      path: '/homes/[homeId]/statement',
      loads: 'screenData',
      hasEmptyState: true,
    },
    { name: 'statement-last-year', path: '/homes/[homeId]/statement?year=[lastYear]' },
    { name: 'mortgage', path: '/homes/[homeId]/mortgage', hasEmptyState: true },
    { name: 'mortgage-edit', path: '/homes/[homeId]/mortgage/edit' },
    { name: 'mortgage-schedule', path: '/homes/[homeId]/mortgage/schedule' },
    { name: 'tools', path: '/tools', hasEmptyState: true },
    { name: 'affordability', path: '/tools/affordability?price=280000' },
    {
      name: 'cash-to-close',
      path: '/tools/cash-to-close?listingId=[listingId]',
      loads: 'screenData',
    },
    {
      name: 'coming-soon',
      path: '/tools/coming-soon?serviceId=moving',
      loads: 'startupData',
      hasEmptyState: true,
    },
    { name: 'simulator', path: '/tools/mortgage?price=300000' },
    {
      name: 'simulator-schedule',
      path: '/tools/mortgage-schedule?principal=240000&annualRatePct=3&termYears=25',
    },
    {
      name: 'price-check',
      path: '/tools/price-check?address=via+del+pigneto+83&area=80',
      loads: 'screenData',
    },
    {
      name: 'proceeds',
      path: '/tools/proceeds?homeId=[homeId]',
      loads: 'screenData',
      hasEmptyState: true,
    },
  ],

  async addRecords(page, account, { homeId }) {
    const multipart = { homeId, expectedCost: 2, file: await renderBillFile(page, 'pdf') };
    const billJob = await runJob(account, '/ai/bill', undefined, { multipart });
    return {
      billJobId: billJob.id,
      category: 'gas',
      lastYear: String(new Date().getFullYear() - 1),
    };
  },
};
