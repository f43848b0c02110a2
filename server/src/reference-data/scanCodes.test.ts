import { it } from '@test/server/factoryFixtures';
import { describeResponse } from '@test/server/TestClient';
import { updateRow } from '@test/server/updateRow';
import { describe, expect } from 'vitest';

describe('GET /scan-codes', () => {
  it.for(['B1', 'B1-001', 'b1-001', ']Q1B1-001', 'B1-001\r\n'])(
    'returns the whole bundle for %j',
    async (code, { inspectorClient }) => {
      const body = (await inspectorClient.get('/scan-codes', { code })).json();

      expect(body.bundles).toMatchObject([
        { code: 'B1', color: 'Navy', size: 'M', groupCode: 'G1' },
      ]);
      expect(body.pieces).toHaveLength(20);
    },
  );

  it('finds an EAN-13 that the scanner reported as UPC-A', async ({
    database,
    factory,
    inspectorClient,
  }) => {
    await updateRow(database, 'pieces', factory.bundle.pieces[0].id, {
      code: '0096619663712',
      codeKey: '0096619663712',
    });

    const body = (await inspectorClient.get('/scan-codes', { code: '096619663712' })).json();

    expect(body.pieces[0].code).toBe('0096619663712');
  });

  it('prefers the exact code to one without a scanner prefix', async ({
    factory,
    inspectorClient,
  }) => {
    await factory.createBundle(']Q1B1');

    const body = (await inspectorClient.get('/scan-codes', { code: ']Q1B1' })).json();

    expect(body.bundles).toMatchObject([{ code: ']Q1B1' }]);
  });

  it('finds a bundle of another line', async ({ factory, inspectorClient }) => {
    await factory.createBundle('B3', { lineId: factory.lines[2].id });

    const response = await inspectorClient.get('/scan-codes', { code: 'B3-020' });

    expect(describeResponse(response)).toBe('200');
  });

  it('omits a piece that was removed from its bundle', async ({
    database,
    factory,
    inspectorClient,
  }) => {
    await updateRow(database, 'pieces', factory.bundle.pieces[19].id, { isArchived: true });

    const pieceResponse = await inspectorClient.get('/scan-codes', { code: 'B1-020' });
    const bundleResponse = await inspectorClient.get('/scan-codes', { code: 'B1' });

    expect(describeResponse(pieceResponse)).toBe('404 not_found');
    expect(bundleResponse.json().pieces).toHaveLength(19);
  });
});
