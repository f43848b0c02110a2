import { expect, it } from 'vitest';
import { EMPTY_LABEL_QUEUE, getForegroundEntries, labelQueueReducer } from './labelQueue';

function buildAddAction(code, status, kind = 'repair') {
  return { type: 'add', entry: { text: { code, kind }, status } };
}

function applyActions(...actions) {
  return actions.reduce(labelQueueReducer, EMPTY_LABEL_QUEUE).entries;
}

function formatEntries(entries) {
  return entries.map(({ text, status }) => `${text.code} ${text.kind} ${status}`);
}

it('replaces an ignored offer with the next one', () => {
  const entries = applyActions(buildAddAction('P1', 'offered'), buildAddAction('P2', 'offered'));

  expect(formatEntries(entries)).toEqual(['P2 repair offered']);
});

it('keeps a label that failed when the next one is offered', () => {
  const entries = applyActions(buildAddAction('P1', 'waiting'), buildAddAction('P2', 'offered'));

  expect(formatEntries(entries)).toEqual(['P1 repair waiting', 'P2 repair offered']);
});

it('does not restart a job that is requested twice', () => {
  const action = buildAddAction('P1', 'queued');

  expect(applyActions(action, action)).toEqual(applyActions(action));
});

it('replaces the label of a piece whose result changed', () => {
  const entries = applyActions(
    buildAddAction('P1', 'queued'),
    buildAddAction('P1', 'queued', 'reject'),
  );

  expect(formatEntries(entries)).toEqual(['P1 reject queued']);
});

it('does not mark a replacement as printed when the replaced job ends', () => {
  const entries = applyActions(
    buildAddAction('P1', 'queued'),
    buildAddAction('P1', 'queued', 'reject'),
    { type: 'markPrinted', id: EMPTY_LABEL_QUEUE.nextId },
  );

  expect(formatEntries(entries)).toEqual(['P1 reject queued']);
});

it('puts the offer for the current piece before earlier failures', () => {
  const entries = applyActions(buildAddAction('P1', 'waiting'), buildAddAction('P2', 'offered'));

  expect(formatEntries(getForegroundEntries(entries))).toEqual(['P2 repair offered']);
});
