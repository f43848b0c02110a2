import { z } from 'zod';

const serverUrlSchema = z.url({ protocol: /^https$/, normalize: true });
const EXAMPLE_SERVER_URL = 'https://qc.example.com';

/** Validates the value of TOPSTITCH_SERVER_URL and returns its origin. */
export function parseServerUrl(value: string | undefined): string {
  if (!value) {
    throw new Error(
      `TOPSTITCH_SERVER_URL is not set. A release build needs the server's HTTPS address, such as ${EXAMPLE_SERVER_URL}. See docs/building.md.`,
    );
  }
  const result = serverUrlSchema.safeParse(value);
  if (!result.success) {
    throw new Error(
      `TOPSTITCH_SERVER_URL must be an HTTPS address, such as ${EXAMPLE_SERVER_URL}, received "${value}". A release build refuses plain HTTP.`,
    );
  }
  const { href, origin } = new URL(result.data);
  if (href !== `${origin}/`) {
    throw new Error(
      `TOPSTITCH_SERVER_URL must have no path, query or credentials. Expected ${origin}.`,
    );
  }
  return origin;
}
