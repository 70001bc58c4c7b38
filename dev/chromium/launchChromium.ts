import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// Playwright already turns off background networking, component updates, sync and the first run.
const LAUNCH_ARGUMENTS = ['--disable-gpu', '--disable-quic'];

function findExecutablePath(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (existsSync(configuredPath)) return configuredPath;
    throw new Error(`CHROMIUM_PATH is ${configuredPath}, which does not exist`);
  }

  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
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
