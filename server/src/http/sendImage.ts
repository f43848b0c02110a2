import type { FastifyReply } from 'fastify';

const ONE_YEAR_SECONDS = 365 * 24 * 60 * 60;

/** Sends an image whose URL never changes content. Shared caches must not store it. */
export function sendImage(
  reply: FastifyReply,
  image: { contentType: string; content: Buffer },
): FastifyReply {
  return reply
    .header('cache-control', `private, max-age=${ONE_YEAR_SECONDS}, immutable`)
    .type(image.contentType)
    .send(image.content);
}
