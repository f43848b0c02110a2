import type { FastifyInstance, FastifyReply } from 'fastify';
import type { SeededRandom } from '../../../dev/demo/SeededRandom';

const REQUEST_FAULTS: ((reply: FastifyReply) => void)[] = [
  (reply) => reply.hijack().raw.destroy(),
  (reply) => reply.code(500).send({ error: { code: 'internal_error', message: 'injected' } }),
  (reply) => reply.code(502).type('text/html').send('<h1>Bad gateway</h1>'),
  (reply) => reply.code(403).type('text/html').send('<h1>Blocked by the proxy</h1>'),
  (reply) => reply.code(200).type('text/html').send('<h1>Sign in to the Wi-Fi</h1>'),
];

/** Drops or fails requests, and drops responses after the commit, each at `getProbability()`. */
export function registerFaults(
  server: FastifyInstance,
  random: SeededRandom,
  getProbability: () => number,
): void {
  server.addHook('onRequest', (_request, reply, done) => {
    if (random.nextBoolean(getProbability())) random.pickItem(REQUEST_FAULTS)(reply);
    else done();
  });
  server.addHook('onSend', async (request) => {
    if (random.nextBoolean(getProbability())) request.socket.destroy();
  });
}
