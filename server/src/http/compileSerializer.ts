import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/**
 * Validates a response and removes the fields that its schema lacks. The type provider's serializer
 * does the same through `encode`, which zod cannot compile and which is several times slower.
 */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const compiledSchema = z.compile(schema);
  return (body) => JSON.stringify(compiledSchema.parse(body));
};
