import which from 'which';

/** Returns the path of the first of `commands` that exists, or exits with `missingMessage`. */
function findProgram(commands: string[], missingMessage: string): string {
  const programPath = commands
    .map((command) => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (programPath) return programPath;
  console.error(missingMessage);
  process.exit(1);
}

export function findUv(): string {
  return findProgram(['uv'], 'uv is not on PATH; install it from https://docs.astral.sh/uv/.');
}

export function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  return findProgram(commands, 'Chromium is not on PATH; install it or set CHROMIUM_PATH.');
}
