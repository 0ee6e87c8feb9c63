import { jwtDecode } from 'jwt-decode';

export type SettingsFault = 'noUrl' | 'noKey' | 'badUrl' | 'badKey' | 'secretKey';

type ServerSettings =
  | { kind: 'sample' }
  | { kind: 'server'; url: string; key: string }
  | { kind: 'faulty'; fault: SettingsFault };

/** A Supabase project's address, or null when `text` is not one. */
export function readProjectUrl(text: string): string | null {
  try {
    if (!/^https?:\/\/[^\s?#]+$/i.test(text) || new URL(text).username !== '') return null;
  } catch {
    return null;
  }
  // The REST endpoint is often copied in place of the project's address. The SDK adds that path.
  return text.replace(/\/rest\/v1\/?$/, '');
}

/** The older kind of key is a JWT that names its role. */
function isSecretKey(key: string): boolean {
  try {
    return (
      key.startsWith('sb_secret_') || jwtDecode<{ role?: string }>(key).role === 'service_role'
    );
  } catch {
    return false;
  }
}

/** Only the absence of both settings means the sample: a mistake in one must not hide behind it. */
export function readServerSettings(url: string | null, key: string | null): ServerSettings {
  const faulty = (fault: SettingsFault): ServerSettings => ({ kind: 'faulty', fault });
  if (!url) return key ? faulty('noUrl') : { kind: 'sample' };
  if (!key) return faulty('noKey');
  const projectUrl = readProjectUrl(url);
  if (!projectUrl) return faulty('badUrl');
  if (!/^[\w.-]+$/.test(key)) return faulty('badKey');
  if (isSecretKey(key)) return faulty('secretKey');
  return { kind: 'server', url: projectUrl, key };
}
