import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from '@playwright/test';

import { accountGroup } from '../screenshots/account/routes';
import { financesGroup } from '../screenshots/finances/routes';
import { homesGroup } from '../screenshots/homes/routes';
import { marketGroup } from '../screenshots/market/routes';

function normalizePath(path: string) {
  return path.replace(/\?.*/, '').replace(/\[\w+\]/g, '[]');
}

function listAppRoutes() {
  return readdirSync(join(__dirname, '../../app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');
}

test('the route tables list every route under app/', () => {
  const listedPaths = [accountGroup, financesGroup, homesGroup, marketGroup].flatMap(({ routes }) =>
    routes.map(({ path }) => normalizePath(path)),
  );
  expect(new Set(listedPaths)).toEqual(new Set(listAppRoutes().map(normalizePath)));
});
