import { useEffect } from 'react';

import { localPushChannel as channel } from '@/services/push/localPushChannel';
import { notify, withdrawNotices } from '@/stores/noticeStore';
import { refreshVenue } from '@/stores/venueQueries';

/** Shows the open location's notices and refreshes its news. Another's could be restricted. */
export function useNoticeChannel(locationId: string): void {
  useEffect(() => {
    const titles = new Set<string>();
    const stopListening = channel.onNotice((notice) => {
      if (notice.locationId !== locationId) return;
      titles.add(notice.title);
      notify(notice.title);
      void refreshVenue(locationId);
    });
    void channel.register();
    return () => {
      stopListening();
      // They must not stay on screen after sign-out.
      withdrawNotices(titles);
      void channel.unregister();
    };
  }, [locationId]);
}
