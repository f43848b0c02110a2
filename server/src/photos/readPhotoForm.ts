import { idSchema, MAX_PHOTO_BYTES } from '@topstitch/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError } from '../http/ApiError';

export const photoFormSchema = z.object({
  id: idSchema,
  file: z
    .custom<Buffer>((value) => Buffer.isBuffer(value), 'must be a file')
    .meta({ type: 'string', format: 'binary' }),
});

/** Reads a multipart body into an object of field values and file contents. */
export async function readPhotoForm(request: FastifyRequest): Promise<Record<string, unknown>> {
  if (!request.isMultipart()) {
    throw new ApiError('unsupported_media_type', 'Content-Type must be multipart/form-data');
  }

  const form: Record<string, unknown> = {};
  try {
    const limits = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 };
    for await (const part of request.parts({ limits })) {
      form[part.fieldname] = part.type === 'file' ? await part.toBuffer() : part.value;
    }
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      const megabytes = MAX_PHOTO_BYTES / 1024 ** 2;
      throw new ApiError('payload_too_large', `file must have at most ${megabytes} MB`);
    }
    throw new ApiError('invalid_request', `body must be a form with id and one file: ${error}`);
  }
  return form;
}
