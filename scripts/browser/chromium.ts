import { chromium, type Browser, type LaunchOptions } from '@playwright/test';
import which from 'which';

/** Uses the executable in `CHROMIUM_PATH`, or `chromium` on `PATH`. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
  if (executablePath === null) {
    throw new Error('No "chromium" executable is on PATH. Set CHROMIUM_PATH to a Chromium or Chrome executable.');
  }
  return { executablePath };
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch(getChromiumLaunchOptions());
}
