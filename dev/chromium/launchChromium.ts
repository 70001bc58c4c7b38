import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// Playwright already turns off background networking, component updates, sync and the first run.
const LAUNCH_ARGUMENTS = ['--disable-gpu', '--disable-quic'];

function findExecutablePath(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) {
    if (existsSync(CHROMIUM_PATH)) return CHROMIUM_PATH;
    throw new Error(`CHROMIUM_PATH is ${CHROMIUM_PATH}, which does not exist`);
  }

  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
  ).find((candidatePath) => existsSync(candidatePath));
  if (executablePath) return executablePath;
  throw new Error(
    'chromium is not on PATH. Install it, or set CHROMIUM_PATH to a Chromium or Chrome executable',
  );
}

/** Starts the installed Chromium, headless and with an empty profile. */
export async function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findExecutablePath(), args: LAUNCH_ARGUMENTS });
}
