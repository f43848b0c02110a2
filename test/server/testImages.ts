import sharp from 'sharp';

export function createTestImage(
  width = 64,
  height = 48,
  format: 'jpeg' | 'png' = 'jpeg',
): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'navy' } })
    .toFormat(format)
    .toBuffer();
}

export function buildPhotoForm(id: string, content: Buffer): FormData {
  const form = new FormData();
  form.append('id', id);
  form.append('file', new Blob([new Uint8Array(content)], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

/** Creates a JPEG that compresses as poorly as a photo of fabric. */
export function createNoiseImage(width: number, height: number): Promise<Buffer> {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
  return sharp({ create: { width, height, channels: 3, background: 'gray', noise } })
    .jpeg()
    .toBuffer();
}
