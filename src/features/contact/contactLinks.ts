const EXTENSION = /[\s,;(]*(?:ext(?:ension)?[.:=]?|x|#)\s*(\d+)\)?$/i;
/** The digit in "+44 (0)20…" that is dialled only from inside the country. */
const TRUNK_ZERO = /^(\+\d{1,3})[\s-]*\(0\)/;
/** "030/1234567" is one number. Any other slash separates two. */
const AREA_CODE_SLASH = /^([+0][\d\s]{1,8})\//;
const SEPARATORS = /[\s().\u2010-\u2015\u2212\u200e\u202a-\u202e-]/g;
/** Half a surrogate pair cannot be encoded. */
const ADDRESS = /^(?:mailto:)?([^\s@\ud800-\udfff]+)@([^\s@\ud800-\udfff]+)$/i;

/** Null unless the text is exactly one number, since a guess could ring a stranger. */
export function phoneLink(phone: string): string | null {
  const text = phone
    .normalize('NFKC')
    .trim()
    .replace(/^tel[.:\s]*/i, '');
  const [number = '', extension] = text.split(EXTENSION);
  const digits = number
    .replace(TRUNK_ZERO, '$1')
    .replace(AREA_CODE_SLASH, '$1')
    .replace(SEPARATORS, '');
  if (!/^\+?\d{2,15}$/.test(digits)) return null;
  // Diallers read a comma as a pause.
  return `tel:${digits}${extension ? `,${extension}` : ''}`;
}

/** Encoded so that the text cannot add recipients, a subject or a body. */
export function emailLink(email: string): string | null {
  const address = ADDRESS.exec(email.trim());
  return address && `mailto:${address.slice(1).map(encodeURIComponent).join('@')}`;
}

/** Null for anything but an http or https address. */
export function webLink(url: string): string | null {
  const text = url.trim().replace(/^(?=www\.)/i, 'https://');
  if (!/^https?:\/\/[^\s/\\?#]+([/?#].*)?$/i.test(text)) return null;
  // Android matches schemes by case.
  return text.replace(/^\w+/, (scheme) => scheme.toLowerCase()).replace(/\s/g, encodeURIComponent);
}
