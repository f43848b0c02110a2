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
