import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { findViolations } from './findViolations';

const PLATFORMS = ['android', 'ios'] as const;
const MOBILE_DIRECTORY = path.join(__dirname, '../../mobile');
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function exportBundles(): void {
  const options = [
    '--source-maps',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    // The Hermes compiler has no build for Linux on Arm.
    ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
  ];
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', ...options], {
    cwd: MOBILE_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      APP_VARIANT: 'production',
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
}

function readOutputFile(relativePath: string): Buffer {
  return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath));
}

function checkBundle(platform: Platform): void {
  const metadata = JSON.parse(readOutputFile('metadata.json').toString()) as ExportMetadata;
  const bundlePath = metadata.fileMetadata[platform].bundle;
  const content = readOutputFile(bundlePath);
  const { sources } = JSON.parse(readOutputFile(`${bundlePath}.map`).toString()) as {
    sources: string[];
  };

  const violations = findViolations({ content, sourcePaths: sources });
  violations.forEach((violation) => console.error(`The ${platform} bundle ${violation}`));
  console.log(
    `${platform}: ${sources.length} modules, ${content.length} bytes, ${violations.length} violations`,
  );
  if (violations.length > 0) process.exitCode = 1;
}

exportBundles();
PLATFORMS.forEach(checkBundle);
