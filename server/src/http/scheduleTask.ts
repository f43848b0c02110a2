import type { FastifyInstance } from 'fastify';

/** Runs `task` every `intervalMs` until the server closes. Runs never overlap. */
export function scheduleTask(
  server: FastifyInstance,
  taskName: string,
  intervalMs: number,
  task: () => Promise<void>,
): void {
  let currentRun: Promise<void> | undefined;
  const timer = setInterval(() => {
    currentRun ??= task()
      .catch((error: unknown) => server.log.warn({ err: error }, `${taskName} failed`))
      .finally(() => {
        currentRun = undefined;
      });
  }, intervalMs);

  server.addHook('onClose', async () => {
    clearInterval(timer);
    await currentRun;
  });
}
