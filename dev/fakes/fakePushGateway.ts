import type { PushGateway, PushMessage } from '@bargemark/mobile/core/device/pushGateway';

import { createEmitter } from './createEmitter';

export interface FakePushGateway extends PushGateway {
  /** The result of `register`. Assign null for a device without push. */
  token: string | null;
  deliver: (message: PushMessage) => void;
}

export function createFakePushGateway(): FakePushGateway {
  const emitter = createEmitter<PushMessage>();
  const gateway: FakePushGateway = {
    token: `fake-push-token-${crypto.randomUUID()}`,
    deliver: emitter.emit,
    register: () => Promise.resolve(gateway.token),
    onMessage: emitter.subscribe,
  };
  return gateway;
}
