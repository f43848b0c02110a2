import type { LabelText } from './label/labelContent';

/**
 * An `offered` label expires if the user ignores it. A `waiting` one was asked for but could not
 * print, and stays until it is printed or skipped.
 */
export type LabelStatus = 'offered' | 'waiting' | 'queued' | 'printed';

export interface LabelEntry {
  id: number;
  text: LabelText;
  status: LabelStatus;
  /** True on screens that have no banner to report success. */
  confirmsWithToast: boolean;
}

interface LabelQueue {
  /** Oldest first, and at most one for each code. */
  entries: LabelEntry[];
  nextId: number;
}

export type LabelQueueAction =
  | { type: 'add'; entry: Omit<LabelEntry, 'id'> }
  | { type: 'markPrinted'; id: number }
  | { type: 'changeStatus'; from: LabelStatus; to: LabelStatus }
  | { type: 'removeByStatus'; status: LabelStatus }
  | { type: 'removeByCode'; code: string };

export const EMPTY_LABEL_QUEUE: LabelQueue = { entries: [], nextId: 1 };

const STATUSES_BY_PRIORITY: LabelStatus[] = ['offered', 'queued', 'waiting', 'printed'];

function addEntry(queue: LabelQueue, entry: Omit<LabelEntry, 'id'>): LabelQueue {
  const { code, kind } = entry.text;
  const isAlreadyQueued = queue.entries.some(
    ({ text, status }) => status === 'queued' && text.code === code && text.kind === kind,
  );
  if (isAlreadyQueued) return queue;

  const keptEntries = queue.entries.filter(
    ({ text, status }) => text.code !== code && (status === 'queued' || status === 'waiting'),
  );
  return { entries: [...keptEntries, { ...entry, id: queue.nextId }], nextId: queue.nextId + 1 };
}

function setStatus(
  queue: LabelQueue,
  status: LabelStatus,
  isMatch: (entry: LabelEntry) => boolean,
): LabelQueue {
  const entries = queue.entries.map((entry) => (isMatch(entry) ? { ...entry, status } : entry));
  return { ...queue, entries };
}

export function labelQueueReducer(queue: LabelQueue, action: LabelQueueAction): LabelQueue {
  switch (action.type) {
    case 'add':
      return addEntry(queue, action.entry);
    case 'markPrinted':
      return setStatus(queue, 'printed', ({ id }) => id === action.id);
    case 'changeStatus':
      return setStatus(queue, action.to, ({ status }) => status === action.from);
    case 'removeByStatus':
      return { ...queue, entries: queue.entries.filter(({ status }) => status !== action.status) };
    case 'removeByCode':
      if (!queue.entries.some(({ text }) => text.code === action.code)) return queue;
      return { ...queue, entries: queue.entries.filter(({ text }) => text.code !== action.code) };
  }
}

/** Returns the entries of the one status that most needs the user's attention. */
export function getForegroundEntries(entries: LabelEntry[]): LabelEntry[] {
  const foregroundStatus = STATUSES_BY_PRIORITY.find((status) =>
    entries.some((entry) => entry.status === status),
  );
  return entries.filter(({ status }) => status === foregroundStatus);
}
