import { randomUUID } from 'node:crypto';
import { it } from '@test/server/factoryFixtures';
import { buildDefect, buildInspection, buildMeasurement } from '@test/server/recordBuilders';
import { describe, expect } from 'vitest';

function buildList(length, buildItem) {
  return Array.from({ length }, () => buildItem());
}

describe('upload limits', () => {
  it.for([
    ['pieceCode: must have at most 256 characters', () => ({ pieceCode: 'x'.repeat(257) })],
    ['photoIds: must have at most 5 photos', () => ({ photoIds: buildList(6, randomUUID) })],
    [
      'defects: must have at most 50 defects',
      (factory) => ({ defects: buildList(51, () => buildDefect(factory)) }),
    ],
    [
      'defects.0.count: must be an integer between 1 and 99',
      (factory) => ({ defects: [buildDefect(factory, { count: 100 })] }),
    ],
    [
      'defects.0.photoIds: must have at most 5 photos',
      (factory) => ({ defects: [buildDefect(factory, { photoIds: buildList(6, randomUUID) })] }),
    ],
    [
      'measurements: must have at most 100 entries',
      (factory) => ({
        measurements: buildList(101, () => buildMeasurement(factory.style.specs[0], '50')),
      }),
    ],
  ])('refuses with "%s"', async ([message, getOverrides], { factory, inspectorClient }) => {
    const response = await inspectorClient.post(
      '/inspections',
      buildInspection(factory, getOverrides(factory)),
    );

    expect(response.json().error).toEqual({ code: 'invalid_request', message });
  });

  it('refuses a batch of 101 records', async ({ factory, inspectorClient }) => {
    const records = buildList(101, () => buildInspection(factory));

    const response = await inspectorClient.post('/inspections/batch', { records });

    expect(response.json().error.message).toBe('records: must have at most 100 records');
  });

  it('refuses an oversized body', async ({ inspectorClient }) => {
    const response = await inspectorClient.post('/inspections', { pieceCode: 'x'.repeat(6e6) });

    expect(response.json().error).toEqual({
      code: 'payload_too_large',
      message: 'body must have at most 5242880 bytes',
    });
  });

  it('reads a batch in which every record is at every limit', async ({
    factory,
    inspectorClient,
  }) => {
    const defect = {
      measurementSpecId: randomUUID(),
      count: 99,
      photoIds: buildList(5, randomUUID),
    };
    const record = buildInspection(factory, {
      pieceCode: '衣'.repeat(256),
      operation: '衣'.repeat(256),
      photoIds: buildList(5, randomUUID),
      defects: buildList(50, () => buildDefect(factory, defect)),
      measurements: buildList(100, () => buildMeasurement({ id: randomUUID() }, '999.999999')),
    });

    const { results } = await inspectorClient.uploadBatch(buildList(100, () => record));

    expect(results).toHaveLength(100);
  });
});
