import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromiumPath(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  const executablePath = commands
    .map(command => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      `Chromium was not found (tried ${commands.join(', ')}). Install it or set CHROMIUM_PATH.`,
    );
  }
  return executablePath;
}

export function getLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromiumPath(),
    args: ['--disable-quic', '--enable-unsafe-swiftshader'],
  };
}
