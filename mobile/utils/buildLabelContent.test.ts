import { applyRecords, EMPTY_PIECE_STATE } from '@topstitch/domain';
import { expect, it } from 'vitest';
import { buildDefect, buildInspection, buildReinspection } from '@test/sync/recordBuilders';
import { TEST_LINES, TEST_USERS } from '@test/sync/testCatalog';
import { findCurrentLabel } from './buildLabelContent';

function findLabelAfter(...records) {
  const pieceState = applyRecords(EMPTY_PIECE_STATE, records);
  return findCurrentLabel({ pieceCode: 'B1-001', bundle: null, pieceState });
}

it.each([
  ['altered', 'repair'],
  ['rejected', 'reject'],
])('gives a piece that was %s a %s label with its line and defects', (result, kind) => {
  const lineId = TEST_LINES.line2.id;
  const inspection = buildInspection({ result, lineId, defects: [buildDefect({ count: 3 })] });

  expect(findLabelAfter(inspection)).toMatchObject({ kind, lineId, defects: [{ count: 3 }] });
});

it('names the re-inspection on the label of a piece that was rejected after repair', () => {
  const inspection = buildInspection({ result: 'altered' });
  const author = { inspectorId: TEST_USERS.supervisor.id, createdAt: '2099-01-01T00:00:00.000Z' };
  const reinspection = buildReinspection(inspection, { outcome: 'rejected', ...author });

  const label = findLabelAfter(inspection, reinspection);

  expect(label).toMatchObject({ kind: 'reject', defects: [{ count: 1 }], ...author });
});

it('finds no label for a repaired piece', () => {
  const inspection = buildInspection({ result: 'altered' });

  expect(findLabelAfter(inspection, buildReinspection(inspection))).toBeNull();
});

it('gives a reject that was cached without its defects a label with none', () => {
  const pieceState = { latestInspections: [{ result: 'rejected' }], openRepairTicket: null };

  const label = findCurrentLabel({ pieceCode: 'B1-001', bundle: null, pieceState });

  expect(label).toMatchObject({ kind: 'reject', pieceCode: 'B1-001', defects: [] });
});
