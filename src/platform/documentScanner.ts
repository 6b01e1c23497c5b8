import { requireOptionalNativeModule } from 'expo';
import { Directory, Paths } from 'expo-file-system';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { convertToJpeg, JPEG_QUALITY, MAX_WIDTH_PIXELS } from './photoPicker';
import type { FileContent } from './uploadEncoder';

interface Capture {
  pages: FileContent[];
  /** The pages that the user captured beyond `pageLimit`. */
  omittedPageCount: number;
}

type DocumentScanResult = ({ status: 'scanned' } & Capture) | { status: 'cancelled' | 'denied' };

export interface DocumentScanner {
  /**
   * Returns 1 to `pageLimit` cropped, upright JPEGs and leaves no copy on disk. Android captures
   * one page per call. Rejects if the capture fails.
   */
  scanPages(pageLimit: number): Promise<DocumentScanResult>;
}

/** The native module in `modules/document-scanner`, which exists on iOS only. */
interface DocumentScannerModule {
  /** `jpegs` are base64, and empty if cancelled. `pageCount` includes pages beyond `pageLimit`. */
  scanPages(
    pageLimit: number,
    maxWidthPixels: number,
    jpegQuality: number,
  ): Promise<{ jpegs: string[]; pageCount: number }>;
}

async function captureWithEdgeDetection(
  nativeModule: DocumentScannerModule,
  pageLimit: number,
): Promise<Capture> {
  const { jpegs, pageCount } = await nativeModule.scanPages(
    pageLimit,
    MAX_WIDTH_PIXELS,
    JPEG_QUALITY,
  );
  return {
    pages: jpegs.map((base64) => ({ base64, mimeType: 'image/jpeg' })),
    omittedPageCount: pageCount - jpegs.length,
  };
}

/** expo-image-picker's crop step writes an intermediate file whose URI it does not return. */
function clearPickerCache(): void {
  const pickerDirectory = new Directory(Paths.cache, 'ImagePicker');
  if (pickerDirectory.exists) pickerDirectory.delete();
}

async function captureWithManualCrop(): Promise<Capture> {
  try {
    const { assets } = await launchCameraAsync({ mediaTypes: 'images', allowsEditing: true });
    return { pages: await Promise.all((assets ?? []).map(convertToJpeg)), omittedPageCount: 0 };
  } finally {
    clearPickerCache();
  }
}

export function createDeviceDocumentScanner(): DocumentScanner {
  const nativeModule = requireOptionalNativeModule<DocumentScannerModule>('DocumentScanner');
  // A process that is terminated during a capture leaves an unencrypted page.
  clearPickerCache();

  return {
    async scanPages(pageLimit) {
      if (!(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };
      const capture = await (nativeModule
        ? captureWithEdgeDetection(nativeModule, pageLimit)
        : captureWithManualCrop());
      return capture.pages.length > 0 ? { status: 'scanned', ...capture } : { status: 'cancelled' };
    },
  };
}
