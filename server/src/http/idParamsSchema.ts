import { idSchema } from '@topstitch/domain';
import { z } from 'zod';

export const idParamsSchema = z.object({ id: idSchema });
