import { Hono } from 'npm:hono@5.0.9';
import { bodyLimit } from 'npm:hono@5.0.9/body-limit';
import { cors } from 'npm:hono@5.0.9/cors';
import * as z from 'npm:zod@4.7.3/mini';

const MAX_BODY_BYTES = 2048;

/** Postgres text holds neither a NUL nor half of a surrogate pair. */
export const locationIdField = z.string().check(z.regex(/^[^\0\p{Cs}]{1,200}$/u));

export function refusal(status: number, error: string, details?: object): Response {
  return Response.json({ error, ...details }, { status });
}

/** Serves POST requests, from phones and browsers, whose small JSON body fits the schema. */
export function serveJson<T>(
  schema: z.ZodMiniType<T>,
  handle: (input: T) => Promise<Response>,
): void {
  const app = new Hono()
    .use(cors({ origin: '*', allowMethods: ['POST'], maxAge: 7200 }))
    .use(bodyLimit({ maxSize: MAX_BODY_BYTES, onError: () => refusal(413, 'too_large') }))
    .post('*', async ({ req }) => {
      const input = schema.safeParse(await req.json().catch(() => undefined));
      return input.success ? handle(input.data) : refusal(400, 'invalid_request');
    })
    .notFound(() => refusal(405, 'post_only'))
    .onError((error) => {
      // The message alone: a database error's details quote the row, with its ids.
      console.error(error.message);
      return refusal(500, 'server_error');
    });
  Deno.serve(app.fetch);
}
