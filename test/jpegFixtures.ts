/** The header of an RGB JPEG, without image data. `width` and `height` are at most 255. */
export function buildJpeg(width, height) {
  const bytes = [0xff, 0xd8, 0xff, 0xc0, 0, 17, 8, 0, height, 0, width, 3];
  return { base64: btoa(String.fromCharCode(...bytes)), mimeType: 'image/jpeg' };
}
