import { TEST_LOGINS, TEST_PASSWORD } from '../seed/testLogins';

interface Bundle {
  /** The Hermes bytecode, which holds ASCII strings as they are. */
  content: Buffer;
  /** From the source map. Metro writes each one as `/` and its path in the repository. */
  sourcePaths: string[];
}

const ENTRY_POINT_PATH = '/mobile/index.tsx';
const FORBIDDEN_PATH_PATTERN = /^\/(dev|e2e|server|(mobile|domain)\/__tests__)\//;
const FORBIDDEN_STRINGS = [TEST_PASSWORD, ...Object.values(TEST_LOGINS).map(({ email }) => email)];

/** Returns one description for each reason that `bundle` must not be released. */
export function findViolations({ content, sourcePaths }: Bundle): string[] {
  // With another path format, the pattern would match nothing and every bundle would pass.
  if (!sourcePaths.includes(ENTRY_POINT_PATH)) return [`lacks the module ${ENTRY_POINT_PATH}`];

  return [
    ...sourcePaths
      .filter((sourcePath) => FORBIDDEN_PATH_PATTERN.test(sourcePath))
      .map((sourcePath) => `contains the module ${sourcePath}`),
    ...FORBIDDEN_STRINGS.filter((text) => content.includes(text)).map(
      (text) => `contains the test login string "${text}"`,
    ),
  ];
}
