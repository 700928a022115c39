import { ApiError, invalidInput, type Envelope } from '@glomera/shared';
import { ZodError } from 'zod';

/** What `work` gives or refuses, as the server would put it. */
export function envelopeOf(work: () => unknown): Envelope<unknown> {
  try {
    return { success: true, data: work() ?? null };
  } catch (error) {
    if (error instanceof ZodError) return { success: false, error: invalidInput(error) };
    if (error instanceof ApiError) return { success: false, error: error.failure };
    throw error;
  }
}
