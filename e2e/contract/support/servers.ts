import { createMailbox } from '@bargemark/dev/mail/mailbox';
import { startMemoryServer } from '@bargemark/dev/memoryServer/memoryServer';
import { createApiClient } from '@bargemark/server/__tests__/support/apiClient';

import { waitForMail } from '../../support/server/testControl';

/** All that an outside program has of a server: its address, and the mail that it sends. */
export interface ContractServer {
  url: string;
  /** A client that is not signed in. */
  api: ReturnType<typeof createApiClient>;
  waitForMail: typeof waitForMail;
}

// Indexing the place list takes half a second, so only the tests that need it load it.
const emptyGeocoder = { findPlaceName: () => null };

/** Runs an in-memory server for the tests of the enclosing block. */
export function setUpMemoryServer({ hasPlaceList = false } = {}) {
  const mailbox = createMailbox();
  const onMissingRoute = jest.fn();
  let server: Awaited<ReturnType<typeof startMemoryServer>>;

  beforeAll(async () => {
    server = await startMemoryServer({
      address: { host: '127.0.0.1', port: 0 },
      geocoder: hasPlaceList ? undefined : emptyGeocoder,
      onMail: mailbox.addMail,
      onMissingRoute,
    });
  });
  afterAll(() => server.close());

  return {
    get url() {
      return server.dependencies.publicUrl;
    },
    get api() {
      return createApiClient(this.url);
    },
    get dependencies() {
      return server.dependencies;
    },
    waitForMail: mailbox.waitForMail,
    onMissingRoute,
  };
}

/** Defines the same tests for both servers. */
export function describeContract(defineTests: (server: ContractServer) => void, options = {}) {
  describe('the PostgreSQL server', () => {
    const url = process.env.E2E_API_URL!;
    defineTests({ url, api: createApiClient(url), waitForMail });
  });
  describe('the in-memory server', () => {
    defineTests(setUpMemoryServer(options));
  });
}
