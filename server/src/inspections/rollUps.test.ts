import { createTestFactory } from '@test/server/createTestFactory';
import { it } from '@test/server/factoryFixtures';
import {
  buildDefect,
  buildInspection,
  buildMeasurement,
  buildVoid,
} from '@test/server/recordBuilders';
import { StoredRows } from '@test/server/StoredRows';
import { describe, expect } from 'vitest';

describe('hourly totals', () => {
  it('gives DHU 30.0 for 60 defects on 15 of 200 pieces', async ({
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const { pieces } = await factory.createBundle('B2', { quantity: 200 });
    const records = pieces.map((piece, index) =>
      index < 15
        ? buildInspection(factory, {
            piece,
            result: 'altered',
            defects: [buildDefect(factory, { count: 4 })],
          })
        : buildInspection(factory, { piece }),
    );

    await inspectorClient.storeRecords(...records.slice(0, 100));
    await inspectorClient.storeRecords(...records.slice(100));

    expect(await storedRows.getTotals()).toMatchObject({ dhuPercent: 30, defectiveCount: 15 });
  });

  it('counts a late upload in the hour of its inspection', async ({
    testServer,
    factory,
    inspectorClient,
    storedRows,
  }) => {
    testServer.setCurrentTime('2025-07-13T15:00:00+06:00');

    await inspectorClient.storeRecords(
      buildInspection(factory, { createdAt: '2025-07-13T09:10:00+06:00' }),
    );

    expect(await storedRows.listRows('hourlyTotals')).toMatchObject([
      { hourStart: '2025-07-13T03:00:00.000Z' },
    ]);
  });

  it("keeps a night shift's overtime on the date the shift started", async ({
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const overtime = { shiftId: factory.nightShift.id, createdAt: '2025-07-14T07:10:00+06:00' };

    await inspectorClient.storeRecords(buildInspection(factory, overtime));

    expect(await storedRows.listRows('hourlyTotals')).toMatchObject([
      { productionDate: '2025-07-13' },
    ]);
  });

  it.for([
    ['Asia/Yangon', '2025-07-13T09:10:00+06:30', '2025-07-13T02:30:00.000Z'],
    ['Europe/Berlin', '2025-10-26T02:10:00+02:00', '2025-10-26T00:00:00.000Z'],
    ['Europe/Berlin', '2025-10-26T02:10:00+01:00', '2025-10-26T01:00:00.000Z'],
  ])(
    'starts the local hour in %s for %s',
    async ([timeZone, createdAt, hourStart], { testServer, database }) => {
      const factory = await createTestFactory(database, { timeZone });
      const client = await testServer.signIn(factory.inspector);

      await client.storeRecords(buildInspection(factory, { createdAt }));

      expect(await new StoredRows(database, factory.id).listRows('hourlyTotals')).toMatchObject([
        { hourStart },
      ]);
    },
  );

  it.for([
    '2025-07-13T04:30:01Z',
    '9999-12-31T23:59:59-23:00',
    '1970-01-01T00:00:00Z',
    '0000-01-01T00:00:00Z',
  ])(
    'counts the impossible time %s as the time received',
    async (createdAt, { testServer, factory, inspectorClient, storedRows }) => {
      testServer.setCurrentTime('2025-07-13T04:30:00Z');

      await inspectorClient.storeRecords(buildInspection(factory, { createdAt }));

      expect(await storedRows.listRows('inspections')).toMatchObject([
        { createdAt: '2025-07-13T04:30:00.000Z', productionDate: '2025-07-13' },
      ]);
    },
  );
});

describe('measurements', () => {
  it.for([
    ['51', 0, '51', true],
    ['51,5', 0, '51.5', false],
    ['৫০.৫', 0, '50.5', true],
    ['38.6', 1, '38.6', true],
    ['37.9', 1, '37.9', false],
  ])(
    'derives the tolerance result of %s',
    async ([text, specIndex, value, withinTolerance], { factory, inspectorClient }) => {
      const measurements = [buildMeasurement(factory.style.specs[specIndex], text)];

      const response = await inspectorClient.post(
        '/inspections',
        buildInspection(factory, { measurements }),
      );

      expect(response.json().record.measurements).toMatchObject([{ value, withinTolerance }]);
    },
  );

  it.for(['', '0', '-3', '1/0', '8901234567890'])(
    'refuses the value %j',
    async (text, { factory, inspectorClient }) => {
      const measurements = [buildMeasurement(factory.style.specs[0], text)];

      const response = await inspectorClient.post(
        '/inspections',
        buildInspection(factory, { measurements }),
      );

      expect(response.json().error.message).toBe(
        'measurements.0.value: must be a number greater than 0 and less than 1000',
      );
    },
  );

  it('sums exact deviations and subtracts voided ones', async ({
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const records = ['50.1', '50.2', '48.5', '53'].map((value, index) =>
      buildInspection(factory, {
        piece: factory.bundle.pieces[index],
        measurements: [buildMeasurement(factory.style.specs[0], value)],
        createdAt: '2025-07-13T04:30:00Z',
      }),
    );
    await inspectorClient.storeRecords(...records);

    await inspectorClient.storeRecords(buildVoid(records[3]));

    expect(await storedRows.listRows('dailyMeasurementTotals')).toMatchObject([
      { sampleCount: 3, outOfToleranceCount: 1, deviationSum: '-1.2' },
    ]);
  });

  it('stores a flagged point on a pass as a resolved defect that counts', async ({
    factory,
    inspectorClient,
    storedRows,
  }) => {
    const [spec] = factory.style.specs;
    const defect = {
      defectTypeId: factory.defectTypes[2].id,
      markerId: null,
      measurementSpecId: spec.id,
    };

    await inspectorClient.storeRecords(
      buildInspection(factory, {
        measurements: [buildMeasurement(spec, '51.5', true)],
        defects: [buildDefect(factory, defect)],
      }),
    );

    expect(await storedRows.listRows('defects')).toMatchObject([
      { status: 'resolved', measuredValue: '51.5' },
    ]);
    expect(await storedRows.getTotals()).toMatchObject({ passedCount: 1, dhuPercent: 100 });
  });
});
