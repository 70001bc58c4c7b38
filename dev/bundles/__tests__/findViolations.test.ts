import { TEST_LOGINS, TEST_PASSWORD } from '../../seed/testLogins';
import { findViolations } from '../findViolations';

function buildBundle({ text = '', sourcePaths = [] }) {
  return {
    content: Buffer.from(`\0${text}\0`),
    sourcePaths: ['/mobile/index.tsx', ...sourcePaths],
  };
}

test("accepts a library's own dev directory", () => {
  const bundle = buildBundle({ sourcePaths: ['/node_modules/library/dev/index.js'] });

  expect(findViolations(bundle)).toEqual([]);
});

test.each(['/dev/fakes/fakeClock.ts', '/server/src/main.ts'])(
  'refuses the module %s',
  (sourcePath) => {
    const bundle = buildBundle({ sourcePaths: [sourcePath] });

    expect(findViolations(bundle)).toEqual([`contains the module ${sourcePath}`]);
  },
);

test.each([TEST_PASSWORD, TEST_LOGINS.admin.email])('refuses the string %s', (text) => {
  const bundle = buildBundle({ text });

  expect(findViolations(bundle)).toEqual([`contains the test login string "${text}"`]);
});

test('refuses a source map whose paths have another format', () => {
  const bundle = { ...buildBundle({}), sourcePaths: ['index.tsx', '../dev/fakes/fakeClock.ts'] };

  expect(findViolations(bundle)).toEqual(['lacks the module /mobile/index.tsx']);
});
