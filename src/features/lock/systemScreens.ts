import type { Dispatch } from 'react';

import type { Services } from '@/platform';

import type { LockEvent } from './lockState';

/** Wraps each service call that can open a system screen, which backgrounds an Android app. */
export function trackSystemScreens(services: Services, dispatch: Dispatch<LockEvent>): Services {
  const {
    biometrics,
    documentScanner,
    fileSharer,
    locationProvider,
    pdfPicker,
    photoPicker,
    roomScanner,
    storeBilling,
  } = services;

  async function trackCall<Result>(call: () => Promise<Result>): Promise<Result> {
    dispatch({ type: 'systemScreenOpened' });
    try {
      return await call();
    } finally {
      dispatch({ type: 'systemScreenClosed' });
    }
  }

  return {
    ...services,
    biometrics: {
      ...biometrics,
      authenticate: (prompt) => trackCall(() => biometrics.authenticate(prompt)),
    },
    documentScanner: {
      scanPages: (pageLimit) => trackCall(() => documentScanner.scanPages(pageLimit)),
    },
    fileSharer: {
      shareFile: (file, fileName) => trackCall(() => fileSharer.shareFile(file, fileName)),
      shareRemoteFile: (file, fileName) =>
        trackCall(() => fileSharer.shareRemoteFile(file, fileName)),
    },
    locationProvider: {
      getCurrentLocation: () => trackCall(() => locationProvider.getCurrentLocation()),
    },
    notifications: {
      ...services.notifications,
      requestPermission: () => trackCall(() => services.notifications.requestPermission()),
    },
    pdfPicker: { pickPdf: (maxBytes) => trackCall(() => pdfPicker.pickPdf(maxBytes)) },
    photoPicker: {
      pickPhoto: (source) => trackCall(() => photoPicker.pickPhoto(source)),
      pickPhotos: (limit) => trackCall(() => photoPicker.pickPhotos(limit)),
    },
    roomScanner: { ...roomScanner, scanRoom: () => trackCall(() => roomScanner.scanRoom()) },
    storeBilling: {
      ...storeBilling,
      purchaseProduct: (productId, accountId) =>
        trackCall(() => storeBilling.purchaseProduct(productId, accountId)),
    },
  };
}
