import { it } from '@test/server/factoryFixtures';
import { buildInspection, buildVoid } from '@test/server/recordBuilders';
import { describe, expect } from 'vitest';

/** Returns what one device saves after a scan of the bundle's label: one result a piece, in order. */
function buildBundleScan(factory, { pieces }, results) {
  return results.map((result, index) =>
    buildInspection(factory, { piece: pieces[index], result, isBundleScan: true }),
  );
}

function getEndlineResults({ pieces }) {
  return pieces.map(
    ({ latestInspections }) => latestInspections.find(({ type }) => type === 'endline')?.result,
  );
}

describe('a bundle that two devices inspect by its label', () => {
  it.for([
    [['passed', 'passed'], ['passed'], ['passed', 'passed', 'passed', undefined]],
    [['passed'], ['altered'], ['altered', 'passed', undefined, undefined]],
    [['rejected'], ['passed'], ['rejected', 'passed', undefined, undefined]],
  ])(
    'shows each result of %j and %j on its own piece',
    async ([firstResults, secondResults, expected], { factory, inspectorClient }) => {
      const bundle = await factory.createBundle('B2', { quantity: 4 });
      await inspectorClient.storeRecords(...buildBundleScan(factory, bundle, firstResults));
      await inspectorClient.storeRecords(...buildBundleScan(factory, bundle, secondResults));

      const response = await inspectorClient.get('/scan-codes', { code: 'B2' });

      expect(getEndlineResults(response.json())).toEqual(expected);
    },
  );

  it('keeps a surplus pass on its piece when none remains', async ({
    factory,
    inspectorClient,
  }) => {
    const bundle = await factory.createBundle('B2', { quantity: 1 });
    const [firstPass] = buildBundleScan(factory, bundle, ['passed']);
    const [secondPass] = buildBundleScan(factory, bundle, ['passed']);

    const { pieces } = await inspectorClient.storeRecords(firstPass, secondPass);

    expect(pieces[0].latestInspections).toMatchObject([{ id: secondPass.id }]);
  });

  it('frees a piece when a pass is voided', async ({ factory, inspectorClient }) => {
    const bundle = await factory.createBundle('B2', { quantity: 2 });
    const [firstPass] = buildBundleScan(factory, bundle, ['passed']);
    await inspectorClient.storeRecords(firstPass, ...buildBundleScan(factory, bundle, ['passed']));

    const bundleData = await inspectorClient.storeRecords(buildVoid(firstPass));

    expect(getEndlineResults(bundleData)).toEqual(['passed', undefined]);
  });

  it('skips a piece that another stage rejected', async ({ factory, inspectorClient }) => {
    const bundle = await factory.createBundle('B2', { quantity: 3 });

    const bundleData = await inspectorClient.storeRecords(
      buildInspection(factory, { piece: bundle.pieces[1], type: 'inline', result: 'rejected' }),
      ...buildBundleScan(factory, bundle, ['passed']),
      ...buildBundleScan(factory, bundle, ['passed']),
    );

    expect(getEndlineResults(bundleData)).toEqual(['passed', undefined, 'passed']);
  });
});

it("keeps both passes of a piece's own label on that piece", async ({
  factory,
  inspectorClient,
}) => {
  const [piece] = (await factory.createBundle('B2', { quantity: 2 })).pieces;

  const bundleData = await inspectorClient.storeRecords(
    buildInspection(factory, { piece }),
    buildInspection(factory, { piece }),
  );

  expect(getEndlineResults(bundleData)).toEqual(['passed', undefined]);
});
