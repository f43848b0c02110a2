import type { TestClient } from '@test/server/TestClient';

/** Follows `nextCursor` to the end and returns the `listField` items of every page. */
export async function loadAllPages(
  client: TestClient,
  url: string,
  query: Record<string, string>,
  listField: 'unresolvedGroups' | 'pieces',
): Promise<unknown[]> {
  const response = await client.get(url, query);
  if (response.statusCode !== 200) throw new Error(`GET ${url} failed: ${response.body}`);
  const page = response.json<Record<typeof listField, unknown[]> & { nextCursor: string | null }>();
  if (page.nextCursor === null) return page[listField];
  return [
    ...page[listField],
    ...(await loadAllPages(client, url, { ...query, cursor: page.nextCursor }, listField)),
  ];
}
