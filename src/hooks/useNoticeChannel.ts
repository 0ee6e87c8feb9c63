import { useEffect } from 'react';

import { localPushChannel as channel } from '@/services/push/localPushChannel';
import { notify } from '@/stores/noticeStore';
import { refreshVenue } from '@/stores/venueQueries';

/** Shows the open location's notices and refreshes its news. Another's could be restricted. */
export function useNoticeChannel(locationId: string): void {
  useEffect(() => {
    const stopListening = channel.onNotice((notice) => {
      if (notice.locationId !== locationId) return;
      notify(notice.title);
      void refreshVenue(locationId);
    });
    void channel.register();
    return () => {
      stopListening();
      void channel.unregister();
    };
  }, [locationId]);
}
