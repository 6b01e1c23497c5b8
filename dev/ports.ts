/** The server listens one port above the app, so the preview needs no compiled-in address. */
export function getServerPort(appPort: number): number {
  return appPort + 1;
}
