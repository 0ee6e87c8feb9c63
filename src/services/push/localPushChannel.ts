import type { PushChannel, PushNotice } from './pushChannel';

const handlers = new Set<(notice: PushNotice) => void>();
let registered = false;

/** A channel with no vendor behind it: its notices come from `emitNotice`. */
export const localPushChannel: PushChannel = {
  async register() {
    registered = true;
  },
  onNotice(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
  async unregister() {
    registered = false;
  },
};

export function emitNotice(notice: PushNotice): void {
  if (registered) handlers.forEach((handler) => handler(notice));
}
