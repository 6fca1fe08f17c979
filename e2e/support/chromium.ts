import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';

/** `CHROMIUM_PATH`, else a Chromium on `PATH`, else Playwright's own, downloaded on first use. */
export function chromiumPath(): string {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((folder) => path.join(folder, 'chromium'));
  const installed = process.env.CHROMIUM_PATH ?? [...onPath, chromium.executablePath()].find(existsSync);
  if (installed) return installed;
  execFileSync('npx playwright install chromium', { shell: true, stdio: 'inherit' });
  return chromium.executablePath();
}
