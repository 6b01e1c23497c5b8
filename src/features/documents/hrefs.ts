import type { Href } from 'expo-router';

import type { DocumentType } from './documentTypes';

interface NewDocumentOptions {
  type?: DocumentType;
  /** Opens the camera with the screen. */
  source?: 'camera';
}

export function getNewDocumentHref(homeId: string, options?: NewDocumentOptions): Href {
  return { pathname: '/homes/[homeId]/documents/new', params: { homeId, ...options } };
}

export function getDocumentHref(homeId: string, documentId: string): Href {
  return { pathname: '/homes/[homeId]/documents/[documentId]', params: { homeId, documentId } };
}

export function getEditDocumentHref(homeId: string, documentId: string): Href {
  return {
    pathname: '/homes/[homeId]/documents/[documentId]/edit',
    params: { homeId, documentId },
  };
}
