import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { resolvePorts } from './ports';

describe('resolvePorts', () => {
  afterEach(() => vi.unstubAllEnvs());

  it('names a port that is in use and the variable that changes it', async () => {
    const server = createServer().listen(0);
    onTestFinished(() => server.close());
    await once(server, 'listening');
    const { port } = server.address();
    vi.stubEnv('PORT', String(port));

    await expect(resolvePorts()).rejects.toThrow(
      `Port ${port} is in use by another program. Free it, or set PORT to another port.`,
    );
  });

  it.each(['abc', '0', '70000'])('rejects the value %s', async (value) => {
    vi.stubEnv('PORT', value);

    await expect(resolvePorts()).rejects.toThrow(
      `PORT must be between 1 and 65535, received "${value}".`,
    );
  });
});
