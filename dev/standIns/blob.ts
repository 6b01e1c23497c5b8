import type { FileContent } from '@/platform';

export function createBlob({ base64, mimeType }: FileContent): Blob {
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  return new Blob([bytes], { type: mimeType });
}
