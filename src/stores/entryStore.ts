import * as z from 'zod/mini';

import { readLink, type LinkParams, type VenueLink } from '@/features/links/venueLink';

import { createDeviceStore } from './deviceStore';
import { usePreferencesStore } from './preferencesStore';

/** Long enough to go and find an access code; a later launch is a new visit. */
const LINK_LIFE_MS = 15 * 60_000;

const schema = z.object({
  link: z.nullable(
    z.object({
      params: z.record(z.string(), z.optional(z.union([z.string(), z.array(z.string())]))),
      followedAt: z.number(),
    }),
  ),
});

/** Where the visitor is heading, kept until the guard lets them in. */
export const useEntryStore = createDeviceStore<z.infer<typeof schema>>(
  'entry',
  schema,
  () => ({ link: null }),
  { followsOtherTabs: false },
);

export function setPendingLink(params: LinkParams | null): void {
  if (!params && !useEntryStore.getState().link) return;
  useEntryStore.setState({ link: params && { params, followedAt: Date.now() } });
}

export function pendingLink(): VenueLink | null {
  const { link } = useEntryStore.getState();
  return link && Date.now() - link.followedAt < LINK_LIFE_MS ? readLink(link.params) : null;
}

export function wantedLocationId(): string | null {
  return pendingLink()?.locationId ?? usePreferencesStore.getState().lastLocationId;
}
