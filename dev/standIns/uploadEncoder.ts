import noop from 'lodash/noop';

import type { UploadEncoder } from '@/platform';

export const browserUploadEncoder: UploadEncoder = {
  appendFile(body, fieldName, { base64, mimeType }) {
    const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
    body.append(fieldName, new Blob([bytes], { type: mimeType }), fieldName);
    return noop;
  },
};
