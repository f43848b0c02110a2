import { applyRecords, EMPTY_PIECE_STATE } from '@topstitch/domain';
import { expect, it } from 'vitest';
import { buildDefect, buildInspection, buildReinspection } from '@test/sync/recordBuilders';
import { TEST_LINES, TEST_USERS } from '@test/sync/testCatalog';
import { buildRejectLabel } from './buildLabelContent';

const SUBJECT = { pieceCode: 'B1-001', bundle: null };

function buildLabelAfter(...records) {
  const pieceState = applyRecords(EMPTY_PIECE_STATE, records);
  return buildRejectLabel(SUBJECT, pieceState.latestInspections[0]);
}

it('gives a reject a label with its line and defects', () => {
  const lineId = TEST_LINES.line2.id;
  const inspection = buildInspection({
    result: 'rejected',
    lineId,
    defects: [buildDefect({ count: 3 })],
  });

  expect(buildLabelAfter(inspection)).toMatchObject({
    kind: 'reject',
    lineId,
    defects: [{ count: 3 }],
  });
});

it('names the re-inspection on the label of a piece that was rejected after repair', () => {
  const inspection = buildInspection({ result: 'altered' });
  const author = { inspectorId: TEST_USERS.supervisor.id, createdAt: '2099-01-01T00:00:00.000Z' };
  const reinspection = buildReinspection(inspection, { outcome: 'rejected', ...author });

  const label = buildLabelAfter(inspection, reinspection);

  expect(label).toMatchObject({ kind: 'reject', defects: [{ count: 1 }], ...author });
});

it('gives a reject that was cached without its defects a label with none', () => {
  const label = buildRejectLabel(SUBJECT, { result: 'rejected' });

  expect(label).toMatchObject({ kind: 'reject', pieceCode: 'B1-001', defects: [] });
});
