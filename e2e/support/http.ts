import type { AxiosStatic } from 'axios';
import { Agent } from 'node:http';

// jest-expo resolves plain `axios` to its React Native build, which has no network in tests.
const axios = jest.requireActual<AxiosStatic>('axios/dist/node/axios.cjs');

// Each test file has its own axios, whose listeners would accumulate on the global agent's sockets.
const httpAgent = new Agent({ keepAlive: true, timeout: 5_000 });

/** Returns an axios instance for the test server, signed in if `account` is given. */
export function createAxios(account?: { accessToken: string }) {
  return axios.create({
    baseURL: process.env.E2E_API_URL,
    adapter: 'http',
    httpAgent,
    proxy: false,
    headers: account && { Authorization: `Bearer ${account.accessToken}` },
  });
}
