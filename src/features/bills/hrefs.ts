import type { Href } from 'expo-router';

import type { BillCategory } from '@/api';

export function getUtilitiesHref(homeId: string): Href {
  return { pathname: '/homes/[homeId]/bills', params: { homeId } };
}

export function getBillCategoryHref(homeId: string, category: BillCategory): Href {
  return { pathname: '/homes/[homeId]/bills/categories/[category]', params: { homeId, category } };
}

export function getNewBillHref(homeId: string, category?: BillCategory): Href {
  return { pathname: '/homes/[homeId]/bills/new', params: { homeId, category } };
}

export function getBillHref(homeId: string, billId: string): Href {
  return { pathname: '/homes/[homeId]/bills/[billId]', params: { homeId, billId } };
}
