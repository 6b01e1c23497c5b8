import sortBy from 'lodash/sortBy';

import type { VaultDocument } from '@/features/vault';
import type { IconName } from '@/ui';

export type DocumentType = VaultDocument['type'];

/** In display order. */
export const DOCUMENT_ICONS: Record<DocumentType, IconName> = {
  deed: 'document-text',
  floor_plan: 'grid',
  cadastral_record: 'map',
  energy_certificate: 'leaf',
  building_permit: 'construct',
  habitability_certificate: 'ribbon',
  systems_certificate: 'flash',
  condominium: 'business',
  mortgage: 'wallet',
  identity: 'id-card',
  other: 'document',
};

export const DOCUMENT_TYPES = Object.keys(DOCUMENT_ICONS) as DocumentType[];

/** The documents that an Italian deed of sale cites or attaches. */
export const SALE_TYPES: readonly DocumentType[] = [
  'deed',
  'floor_plan',
  'cadastral_record',
  'energy_certificate',
  'building_permit',
];

export function findMissingSaleTypes(documents: readonly VaultDocument[]): DocumentType[] {
  return SALE_TYPES.filter((type) => !documents.some((document) => document.type === type));
}

export function sortByType(documents: readonly VaultDocument[]): VaultDocument[] {
  return sortBy(documents, ({ type }) => DOCUMENT_TYPES.indexOf(type));
}
