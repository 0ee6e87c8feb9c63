import { Buffer } from 'node:buffer';

import * as z from 'zod/mini';

const MAX_BODY_BYTES = 2048;

/** Postgres text holds neither a NUL nor half of a surrogate pair. */
export const locationIdField = z.string().check(z.regex(/^[^\0\p{Cs}]{1,200}$/u));

export function refusal(status: number, error: string, details?: object): Response {
  return Response.json({ error, ...details }, { status });
}

/** Null past the limit. Bytes are counted as they arrive, since Content-Length may be absent. */
async function readSmallBody(request: Request): Promise<Response | null> {
  let bytes = Buffer.alloc(0);
  for await (const chunk of request.body ?? []) {
    bytes = Buffer.concat([bytes, chunk]);
    if (bytes.length > MAX_BODY_BYTES) return null;
  }
  return new Response(bytes);
}

function allowPreflight({ headers }: Request): Response {
  return new Response(null, {
    status: 204,
    headers: {
      'Access-Control-Allow-Headers': headers.get('Access-Control-Request-Headers') ?? '',
      'Access-Control-Max-Age': '7200',
    },
  });
}

/** Serves POST requests, from phones and browsers, whose small JSON body fits the schema. */
export function serveJson<T>(
  schema: z.ZodMiniType<T>,
  handle: (input: T) => Promise<Response>,
): void {
  async function answer(request: Request): Promise<Response> {
    if (request.method === 'OPTIONS') return allowPreflight(request);
    if (request.method !== 'POST') return refusal(405, 'post_only');
    const body = await readSmallBody(request);
    if (!body) return refusal(413, 'too_large');
    const input = schema.safeParse(await body.json().catch(() => undefined));
    return input.success ? handle(input.data) : refusal(400, 'invalid_request');
  }

  Deno.serve(async (request) => {
    const response = await answer(request).catch((error: Error) => {
      // The message alone: a database error's details quote the row, with its ids.
      console.error(error.message);
      return refusal(500, 'server_error');
    });
    response.headers.set('Access-Control-Allow-Origin', '*');
    return response;
  });
}
