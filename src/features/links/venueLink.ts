import type { Endpoint } from '@/types/route';

/** What a link asks the app to show in one location. */
export type VenueLink = { locationId: string } & (
  | { kind: 'location' }
  | { kind: 'space' | 'here'; spaceId: string }
  | { kind: 'route'; from: Endpoint | null; to: Endpoint; accessible: boolean }
);

export type LinkParams = Record<string, string | string[] | undefined>;

type End = 'from' | 'to';

/** The position dot is left out: a position never leaves the device. */
function endpointParams(end: End, endpoint: Endpoint | null): Record<string, string> {
  if (endpoint?.kind === 'space') return { [end]: endpoint.spaceId };
  if (endpoint?.kind !== 'spot') return {};
  const { lat, lon } = endpoint.point;
  return { [`${end}Floor`]: endpoint.floorId, [`${end}At`]: `${lat.toFixed(7)},${lon.toFixed(7)}` };
}

function targetParams(link: VenueLink): Record<string, string> {
  if (link.kind === 'location') return {};
  if (link.kind !== 'route') return { [link.kind]: link.spaceId };
  return {
    ...endpointParams('from', link.from),
    ...endpointParams('to', link.to),
    ...(link.accessible && { accessible: '1' }),
  };
}

/** The link's path and query, such as `go?location=campus&space=library`. */
export function linkPath(link: VenueLink): string {
  const query = Object.entries({ location: link.locationId, ...targetParams(link) })
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return `go?${query}`;
}

/** Reads a link's decoded query. Null when it names no location. */
export function readLink(params: LinkParams): VenueLink | null {
  const value = (name: string): string | undefined => [params[name]].flat()[0] || undefined;
  const endpoint = (end: End): Endpoint | null => {
    const spaceId = value(end);
    if (spaceId) return { kind: 'space', spaceId };
    const floorId = value(`${end}Floor`);
    const [lat = NaN, lon = NaN] = (value(`${end}At`) ?? '').split(',').map(parseFloat);
    const onEarth = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
    return floorId && onEarth ? { kind: 'spot', floorId, point: { lat, lon } } : null;
  };

  const locationId = value('location');
  if (!locationId) return null;
  const to = endpoint('to');
  if (to) {
    const accessible = /^(1|true|yes)$/i.test(value('accessible') ?? '');
    return { locationId, kind: 'route', from: endpoint('from'), to, accessible };
  }
  for (const kind of ['here', 'space'] as const) {
    const spaceId = value(kind);
    if (spaceId) return { locationId, kind, spaceId };
  }
  return { locationId, kind: 'location' };
}
