import { basename, dirname } from 'node:path';

import type { TestInfo } from '@playwright/test';

export function isScreenshotProject({ project }: TestInfo) {
  return project.name.startsWith('screenshots-');
}

/** Returns `screenshots/<theme>-<language>/<group>/<name>.png`; the group is the spec's directory. */
export function getScreenshotPath({ project, titlePath }: TestInfo, name: string) {
  return `${project.name.replace('-', '/')}/${basename(dirname(titlePath[0]))}/${name}.png`;
}
