import * as z from 'zod/mini';

import { database } from '../_shared/database.ts';
import { randomIdField } from '../_shared/randomIdField.ts';
import { serveJson } from '../_shared/serveJson.ts';

// The answer is the same whether or not there were events, so it tells nothing about an id.
serveJson(z.strictObject({ installId: randomIdField }), async ({ installId }) => {
  await database.from('analytics_events').delete().eq('install_id', installId).throwOnError();
  return Response.json({ ok: true });
});
