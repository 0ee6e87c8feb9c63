import * as z from 'zod/mini';

import { database } from '../_shared/database.ts';
import { USAGE_EVENT_NAMES } from '../_shared/eventNames.ts';
import { randomIdField } from '../_shared/randomIdField.ts';
import { locationIdField, refusal, serveJson } from '../_shared/serveJson.ts';

const usageEvent = z.strictObject({
  installId: randomIdField,
  name: z.enum(USAGE_EVENT_NAMES),
  locationId: locationIdField,
  // A phone's clock may be years out, so only a time before 1970 is refused.
  at: z.iso.datetime().check(
    z.refine((at) => Date.parse(at) >= 0),
    z.maxLength(30),
  ),
});

const FOREIGN_KEY_VIOLATION = '23503';

serveJson(usageEvent, async ({ installId, name, locationId, at }) => {
  const { error } = await database
    .from('analytics_events')
    .insert({ install_id: installId, name, location_id: locationId, at });
  if (error?.code === FOREIGN_KEY_VIOLATION) return refusal(404, 'gone');
  if (error) throw new Error(error.message);
  return Response.json({ ok: true });
});
