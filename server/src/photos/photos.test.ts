import { randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { it } from '@test/server/factoryFixtures';
import { describeResponse } from '@test/server/TestClient';
import { buildPhotoForm, createTestImage } from '@test/server/testImages';
import { MAX_PHOTO_BYTES } from '@topstitch/domain';
import sharp from 'sharp';
import { describe, expect } from 'vitest';
import { storePhoto } from './storePhoto';

function postPhoto(client, content, id = randomUUID()) {
  return client.post('/photos', buildPhotoForm(id, content));
}

describe('POST /photos', () => {
  it('has written the file when it answers', async ({ testServer, inspectorClient }) => {
    const content = await createTestImage();

    const { remoteKey } = (await postPhoto(inspectorClient, content)).json();

    expect(await readFile(path.join(testServer.photoDirectory, remoteKey))).toEqual(content);
  });

  it('accepts the file before the id', async ({ inspectorClient }) => {
    const form = buildPhotoForm('', await createTestImage());
    form.delete('id');
    form.append('id', randomUUID());

    expect(describeResponse(await inspectorClient.post('/photos', form))).toBe('200');
  });

  it('keeps the first content of an id', async ({ inspectorClient }) => {
    const id = await inspectorClient.storePhoto();

    const response = await postPhoto(inspectorClient, await createTestImage(10, 10, 'png'), id);

    expect(describeResponse(response)).toBe('200');
    expect((await inspectorClient.get(`/photos/${id}`)).rawPayload).toEqual(
      await createTestImage(),
    );
  });

  it('stores the same id separately for each factory', async ({
    testServer,
    otherFactory,
    inspectorClient,
  }) => {
    const id = await (await testServer.signIn(otherFactory.inspector)).storePhoto();
    const content = await createTestImage(10, 10, 'png');

    await postPhoto(inspectorClient, content, id);

    const response = await inspectorClient.get(`/photos/${id}`);
    expect(response.rawPayload).toEqual(content);
    expect(response.headers['content-type']).toBe('image/png');
  });

  it.for([
    ['an empty file', async () => Buffer.alloc(0)],
    ['text', async () => Buffer.from('<html></html>')],
    [
      'an SVG',
      async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    ['a truncated JPEG', async () => (await createTestImage(800, 800)).subarray(0, 1500)],
  ])('refuses %s', async ([, createContent], { inspectorClient }) => {
    const response = await postPhoto(inspectorClient, await createContent());

    expect(describeResponse(response)).toBe('415 unsupported_media_type');
  });

  it.for([
    ['8 MB', async () => Buffer.alloc(MAX_PHOTO_BYTES + 1)],
    ['40 megapixels', () => createTestImage(8000, 5001)],
  ])('refuses a file over %s', async ([limit, createContent], { inspectorClient }) => {
    const response = await postPhoto(inspectorClient, await createContent());

    expect(describeResponse(response)).toBe('413 payload_too_large');
    expect(response.json().error.message).toContain(limit);
  });

  it('refuses an id that is a path', async ({ inspectorClient }) => {
    const response = await postPhoto(inspectorClient, await createTestImage(), '../outside');

    expect(describeResponse(response)).toBe('400 invalid_request');
  });

  it('stores the file on a retry after a failed write', async ({
    testServer,
    factory,
    inspectorClient,
  }) => {
    const content = await createTestImage();
    const photo = {
      factoryId: factory.id,
      id: randomUUID(),
      uploadedBy: factory.inspector.id,
      content,
    };
    const blockingFile = path.join(testServer.photoDirectory, factory.id);
    await writeFile(blockingFile, '');
    await expect(storePhoto(testServer, photo)).rejects.toThrow('ENOTDIR');
    await rm(blockingFile);

    await storePhoto(testServer, photo);

    expect((await inspectorClient.get(`/photos/${photo.id}`)).rawPayload).toEqual(content);
  });
});

describe('GET /photos/:id', () => {
  it('applies the EXIF orientation to a thumbnail', async ({ inspectorClient }) => {
    const id = randomUUID();
    const rotated = await sharp(await createTestImage(1600, 1200))
      .withMetadata({ orientation: 6 })
      .toBuffer();
    await postPhoto(inspectorClient, rotated, id);

    const response = await inspectorClient.get(`/photos/${id}`, { size: 'thumbnail' });

    expect(await sharp(response.rawPayload).metadata()).toMatchObject({
      format: 'jpeg',
      width: 240,
      height: 320,
    });
  });
});
