import { ApiError, invalidInput } from '@glomera/shared';
import type { z } from 'zod';

export function validate<T>(schema: z.ZodType<T>, input: unknown): T {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new ApiError(invalidInput(parsed.error));
  return parsed.data;
}
