import { createFakeDevice } from '@bargemark/dev/fakes/createFakeDevice';
import { createSqlJsDriver } from '@bargemark/dev/fakes/sqlJsDriver';
import type { Device } from '@bargemark/mobile/core/device/device';

import { createAxios } from './http';

/** Returns a phone with real HTTP and SQLite. `connectivity.setOnline(false)` is airplane mode. */
export function createTestDevice<Overrides extends Partial<Device> = object>(
  overrides = {} as Overrides,
) {
  const axios = createAxios();
  const device = createFakeDevice({ axios, sqlite: createSqlJsDriver() });
  axios.interceptors.request.use((config) => {
    if (!device.connectivity.isOnline) throw new Error('The test device is offline');
    return config;
  });
  return { ...device, ...overrides };
}

export type TestDevice = ReturnType<typeof createTestDevice<object>>;
