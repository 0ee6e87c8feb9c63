import * as z from 'zod/mini';

import { randomId, randomIdField } from '@/lib/randomId';

import { createDeviceStore } from './deviceStore';

const schema = z.object({
  accessibleDefault: z.boolean(),
  analyticsConsent: z.enum(['unset', 'granted', 'denied']),
  installId: randomIdField,
  lastLocationId: z.nullable(z.string()),
  positionHintShown: z.boolean(),
});

export const usePreferencesStore = createDeviceStore<z.infer<typeof schema>>(
  'preferences',
  schema,
  () => ({
    accessibleDefault: false,
    analyticsConsent: 'unset',
    installId: randomId(),
    lastLocationId: null,
    positionHintShown: false,
  }),
);

export function setConsent(granted: boolean): void {
  usePreferencesStore.setState({ analyticsConsent: granted ? 'granted' : 'denied' });
}
