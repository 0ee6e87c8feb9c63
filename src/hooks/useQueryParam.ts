import { useRoute } from 'expo-router';

import type { LinkParams } from '@/features/links/venueLink';

const NONE: LinkParams = {};

/** In place of useLocalSearchParams, which decodes a second time and so breaks an id like "a%20b". */
export function useQueryParams(): LinkParams {
  return (useRoute().params ?? NONE) as LinkParams;
}

export function useQueryParam(name: string): string | undefined {
  return [useQueryParams()[name]].flat()[0];
}
