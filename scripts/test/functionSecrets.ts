import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** Every local Supabase accepts tokens signed with this, its documented development secret. */
export const LOCAL_JWT_SECRET = 'super-secret-jwt-token-with-at-least-32-characters-long';

/** Gives the local `location-sign-in` its key. Functions read the file when Supabase starts. */
export function writeFunctionSecrets(): void {
  const key = { kty: 'oct', alg: 'HS256', k: Buffer.from(LOCAL_JWT_SECRET).toString('base64url') };
  writeFileSync(
    join(__dirname, '../../supabase/functions/.env'),
    `LOCATION_SIGNING_KEY='${JSON.stringify(key)}'\n`,
  );
}
