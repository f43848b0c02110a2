import { hash } from 'node:crypto';
import type { QualityRecord } from '@topstitch/domain';

function toCanonicalValue(value: unknown): unknown {
  if (Array.isArray(value)) return value.map(toCanonicalValue);
  if (typeof value !== 'object' || value === null) return value;

  const fields = value as Record<string, unknown>;
  const canonicalFields: Record<string, unknown> = {};
  for (const key of Object.keys(fields).sort()) {
    canonicalFields[key] = toCanonicalValue(fields[key]) ?? undefined;
  }
  return canonicalFields;
}

/** The hash ignores key order and null fields. It is stored, so its definition must not change. */
export function hashRecord(record: QualityRecord): string {
  return hash('sha256', JSON.stringify(toCanonicalValue(record)), 'base64url');
}
