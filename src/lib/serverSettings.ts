export type SettingsFault = 'noUrl' | 'noKey' | 'badUrl' | 'badKey' | 'secretKey';

export type ServerSettings =
  | { kind: 'sample' }
  | { kind: 'server'; url: string; key: string }
  | { kind: 'faulty'; fault: SettingsFault };

function isHttpUrl(text: string): boolean {
  return /^https?:\/\/[^\s?#]+$/i.test(text) && URL.canParse(text);
}

/** Only the absence of both settings means the sample: a mistake in one must not hide behind it. */
export function readServerSettings(url: string | null, key: string | null): ServerSettings {
  const faulty = (fault: SettingsFault): ServerSettings => ({ kind: 'faulty', fault });
  if (!url) return key ? faulty('noUrl') : { kind: 'sample' };
  if (!key) return faulty('noKey');
  if (!isHttpUrl(url)) return faulty('badUrl');
  if (!/^[\w.-]+$/.test(key)) return faulty('badKey');
  if (key.startsWith('sb_secret_')) return faulty('secretKey');
  // The REST endpoint is often copied in place of the project's address. The SDK adds that path.
  return { kind: 'server', url: url.replace(/\/rest\/v1\/?$/, ''), key };
}
