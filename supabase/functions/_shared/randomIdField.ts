import * as z from 'zod/mini';

/** An id that a device makes for itself: too long to guess, and too short to carry anything else. */
export const randomIdField = z.string().check(z.regex(/^[\w+/-]{24,36}$/));
