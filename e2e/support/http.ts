import type { AxiosStatic } from 'axios';

// jest-expo resolves plain `axios` to its React Native build, which has no network in tests.
const axios = jest.requireActual<AxiosStatic>('axios/dist/node/axios.cjs');

/** Returns an axios instance for the test server, signed in if `account` is given. */
export function createAxios(account?: { accessToken: string }) {
  return axios.create({
    baseURL: process.env.E2E_API_URL,
    adapter: 'http',
    proxy: false,
    headers: account && { Authorization: `Bearer ${account.accessToken}` },
  });
}
