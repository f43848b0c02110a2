import path from 'node:path';
import { setUpAdminTests } from '@test/admin/setUpAdminTests';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { loadGarmentTemplate } from '../garment-templates/garmentTemplates';
import { createStylePreview } from './createStylePreview';

const { createAdmin, signInInspector } = setUpAdminTests();
const SVG = '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 40 20"><circle r="9"/></svg>';

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'navy' } });
}

async function importImage(admin, content) {
  const fileName = path.basename(await admin.writeTemporaryFile('image', content));
  return admin.importCsv('styles', ['style,name,image_path', `S1,Polo,.\\${fileName}`]);
}

function importTemplate(admin, templateName) {
  return admin.importCsv('styles', ['style,name,template', `S1,Polo,${templateName}`]);
}

async function loadStyle(admin) {
  return (await admin.loadCatalog()).styles[0];
}

describe('images', () => {
  it.each([
    ['a small SVG', async () => SVG, { format: 'png', width: 1000, height: 500 }],
    ['a small PNG', () => createImage(300, 200).png().toBuffer(), { width: 300, height: 200 }],
    [
      'a large rotated JPEG',
      () => createImage(2000, 1000).withMetadata({ orientation: 6 }).jpeg().toBuffer(),
      { format: 'jpeg', width: 500, height: 1000 },
    ],
  ])(
    'serves %s as an upright raster of at most 1000 pixels',
    async (_, createSource, expectedMetadata) => {
      const admin = await createAdmin();
      const client = await signInInspector(admin);

      await importImage(admin, await createSource());

      const response = await client.get((await loadStyle(admin)).imageUrl);
      expect(await sharp(response.rawPayload).metadata()).toMatchObject(expectedMetadata);
    },
  );

  it('changes nothing when the same image is imported again', async () => {
    const admin = await createAdmin();
    await importImage(admin, SVG);

    const report = await importImage(admin, SVG);

    expect(report.unchangedCount).toBe(1);
  });

  it('changes the URL when the file has other content', async () => {
    const admin = await createAdmin();
    await importImage(admin, SVG);
    const { imageUrl } = await loadStyle(admin);

    await importImage(admin, SVG.replace('r="9"', 'r="8"'));

    expect((await loadStyle(admin)).imageUrl).not.toBe(imageUrl);
  });

  it('removes only the image whose cell says none', async () => {
    const admin = await createAdmin();
    await importTemplate(admin, 'polo');
    const { imageUrl } = await loadStyle(admin);

    await admin.importCsv('styles', ['style,name,image_path,back_image_path', 'S1,Polo,,None']);

    expect(await loadStyle(admin)).toMatchObject({ imageUrl, backImageUrl: null });
  });

  it('names the row of a missing image', async () => {
    const admin = await createAdmin();

    const result = admin.importCsv('styles', ['style,name,Back image', 'S1,Polo,back.png']);

    await expect(result).rejects.toThrow(/Row 2, column Back image: "back.png" .* does not exist/);
  });

  it('refuses a file that is not an image', async () => {
    await expect(importImage(await createAdmin(), '%PDF-1.7')).rejects.toThrow('PNG, JPEG or SVG');
  });
});

describe('templates and markers', () => {
  it("leaves exactly the new template's markers active after a change of template", async () => {
    const admin = await createAdmin();
    await importTemplate(admin, 'polo');

    await importTemplate(admin, 'T Shirt');

    const { markers: expectedMarkers } = await loadGarmentTemplate('t-shirt');
    const activeMarkers = (await loadStyle(admin)).markers.filter((marker) => !marker.isArchived);
    expect(activeMarkers).toHaveLength(expectedMarkers.length);
    expect(activeMarkers).toEqual(
      expect.arrayContaining(expectedMarkers.map((marker) => expect.objectContaining(marker))),
    );
  });

  it('keeps a moved marker when the styles file is imported again', async () => {
    const admin = await createAdmin();
    await importTemplate(admin, 'polo');
    await admin.importCsv('markers', ['style,marker,x,y', 'S1,Back hem,0.4,0.8']);

    await importTemplate(admin, 'polo');

    const { markers } = await loadStyle(admin);
    expect(markers.filter(({ label }) => label === 'Back hem')).toMatchObject([
      { side: 'back', x: 0.4, y: 0.8 },
    ]);
  });

  it('reads marker_id, but not Marker ID, as the Indonesian label', async () => {
    const admin = await createAdmin();

    await admin.importCsv('markers', [
      'Marker ID,style,marker,x,y,marker_id',
      '17,S1,Collar,0.5,0.1,Kerah',
    ]);

    expect((await loadStyle(admin)).markers[0].translations).toEqual({ id: 'Kerah' });
  });

  it('previews a marker at its coordinates', async () => {
    const admin = await createAdmin();
    await importImage(admin, SVG);
    await admin.importCsv('markers', ['style,marker,x,y', 'S1,কলার <b>,0.25,0.5']);

    const preview = await createStylePreview(await admin.loadContext(), 's1');

    const margin = 110;
    const markerCenter = { left: margin + 250, top: margin + 250, width: 1, height: 1 };
    const pixel = await sharp(preview).extract(markerCenter).removeAlpha().raw().toBuffer();
    expect(pixel.toString('hex')).toBe('f87b1b');
  });
});
