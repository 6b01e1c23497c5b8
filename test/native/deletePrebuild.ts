import { rmSync } from 'node:fs';

export default function deletePrebuild() {
  rmSync(process.env.PREBUILD_DIRECTORY, { recursive: true });
}
