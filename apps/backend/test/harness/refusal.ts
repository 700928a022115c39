import { ApiError } from '@glomera/shared';

/** The code with which a call was refused, or null if it went through. */
export async function refusal(call: Promise<unknown>) {
  try {
    await call;
    return null;
  } catch (error) {
    if (error instanceof ApiError) return error.code;
    throw error;
  }
}
