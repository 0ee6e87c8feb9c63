import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { Platform, Share } from 'react-native';

import { linkPath, type VenueLink } from '@/features/links/venueLink';
import { env } from '@/lib/env';

function linkUrl(link: VenueLink): string {
  const base = env.webUrl ?? Linking.createURL('/');
  return `${base}${base.endsWith('/') ? '' : '/'}${linkPath(link)}`;
}

/** Opens the phone's share sheet. In a browser the link is copied. */
export async function shareLink(link: VenueLink): Promise<'shared' | 'copied' | 'failed'> {
  const url = linkUrl(link);
  try {
    if (Platform.OS === 'web') return (await Clipboard.setStringAsync(url)) ? 'copied' : 'failed';
    await Share.share({ message: url });
    return 'shared';
  } catch {
    return 'failed';
  }
}
