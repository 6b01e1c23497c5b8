import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

/** Lists the files that match `pathspecs`, including uncommitted ones and excluding ignored ones. */
export function listProjectFiles(...pathspecs) {
  const options = ['-z', '--cached', '--others', '--exclude-standard'];
  return execFileSync('git', ['ls-files', ...options, '--', ...pathspecs], { encoding: 'utf8' })
    .split('\0')
    .filter((filePath) => existsSync(filePath));
}
