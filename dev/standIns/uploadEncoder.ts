import noop from 'lodash/noop';

import type { UploadEncoder } from '@/platform';

import { createBlob } from './blob';

export const browserUploadEncoder: UploadEncoder = {
  appendFile(body, fieldName, file) {
    body.append(fieldName, createBlob(file), fieldName);
    return noop;
  },
};
