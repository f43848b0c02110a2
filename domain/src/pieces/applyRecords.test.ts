import {
  buildDefect,
  buildInspection,
  buildReinspection,
  buildVoid,
} from '@test/sync/recordBuilders';
import { describe, expect, it } from 'vitest';
import { applyRecords } from './applyRecords';
import { EMPTY_PIECE_STATE, findLatestRecordId } from './pieceState';

const PIECE = { ...EMPTY_PIECE_STATE, id: 'piece-1', operation: 'Final check' };
const pass = buildInspection();
const alter = buildInspection({ result: 'altered' });
const secondAlter = buildInspection({ result: 'altered' });
const close = buildReinspection(alter);

describe('applyRecords', () => {
  it('keeps one latest inspection for each type and operation', () => {
    const inline = buildInspection({ type: 'inline' });
    const collar = buildInspection({ operation: 'Collar attach' });
    const repeat = buildInspection({ operation: 'Final check' });

    const { latestInspections } = applyRecords(PIECE, [pass, inline, collar, repeat]);

    expect(latestInspections.map(({ id }) => id)).toEqual([inline.id, collar.id, repeat.id]);
  });

  it('opens a ticket with the measured value of a flagged point', () => {
    const record = buildInspection({
      result: 'altered',
      defects: [buildDefect({ measurementSpecId: 'chest' })],
      measurements: [{ id: 'measurement-1', specId: 'chest', value: '51.5', flaggedDefect: true }],
    });

    expect(applyRecords(PIECE, [record]).openRepairTicket).toMatchObject({
      id: record.repairTicketId,
      pieceId: PIECE.id,
      defects: [{ measuredValue: '51.5' }],
    });
  });

  it('shares the open ticket between two alters', () => {
    const { openRepairTicket } = applyRecords(PIECE, [alter, secondAlter]);

    expect(openRepairTicket.id).toBe(alter.repairTicketId);
    expect(openRepairTicket.defects).toHaveLength(2);
  });

  it('keeps the first outcome of a ticket', () => {
    const piece = applyRecords(PIECE, [
      alter,
      close,
      buildReinspection(alter, { outcome: 'rejected' }),
    ]);

    expect(piece.openRepairTicket).toBeNull();
    expect(piece.latestInspections[0].endedRepairTicket.state).toBe('closed');
  });

  it.each([
    ['pass', [], pass],
    ['alter', [], alter],
    ['Close', [alter], close],
  ])('returns to the earlier state when a synced %s is voided', (_name, earlierRecords, record) => {
    const earlierState = applyRecords(PIECE, earlierRecords);

    expect(applyRecords(applyRecords(earlierState, [record]), [buildVoid(record)])).toEqual(
      earlierState,
    );
  });

  it('keeps a shared ticket open when one of its alters is voided', () => {
    const { openRepairTicket } = applyRecords(applyRecords(PIECE, [alter, secondAlter]), [
      buildVoid(alter),
    ]);

    expect(openRepairTicket).toMatchObject({
      inspectionId: secondAlter.id,
      defects: [{ id: secondAlter.defects[0].id }],
    });
  });

  it('shows the earlier result again when an unsynced one is voided', () => {
    const passedPiece = applyRecords(PIECE, [pass]);

    expect(applyRecords(passedPiece, [alter, buildVoid(alter)])).toEqual(passedPiece);
  });

  it('gives the same state however many of the records the cache already reflects', () => {
    const inlineAlter = buildInspection({ result: 'altered', type: 'inline' });
    const history = [
      pass,
      buildVoid(pass),
      alter,
      close,
      buildVoid(close),
      buildReinspection(alter),
      inlineAlter,
      buildVoid(inlineAlter),
    ];

    for (let savedCount = 0; savedCount <= history.length; savedCount += 1) {
      const expectedState = applyRecords(PIECE, history.slice(0, savedCount));
      for (let reflectedCount = 0; reflectedCount <= savedCount; reflectedCount += 1) {
        const cachedState = applyRecords(PIECE, history.slice(0, reflectedCount));
        for (
          let acknowledgedCount = 0;
          acknowledgedCount <= reflectedCount;
          acknowledgedCount += 1
        ) {
          expect(applyRecords(cachedState, history.slice(acknowledgedCount, savedCount))).toEqual(
            expectedState,
          );
        }
      }
    }
  });
});

describe('findLatestRecordId', () => {
  it('returns the reinspection that ended the ticket', () => {
    expect(findLatestRecordId(applyRecords(PIECE, [alter, close]))).toBe(close.id);
  });

  it('returns the newest inspection of any type', () => {
    const olderInline = buildInspection({ type: 'inline', createdAt: '2020-01-01T00:00:00Z' });

    expect(findLatestRecordId(applyRecords(PIECE, [pass, olderInline]))).toBe(pass.id);
  });

  it('returns null for an uninspected piece', () => {
    expect(findLatestRecordId(PIECE)).toBeNull();
  });
});
