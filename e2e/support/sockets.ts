import type { Page } from '@playwright/test';

const CONNECT_PACKET = '40';

/** Opens `path`, and resolves once the server has accepted the app's socket. */
export async function openConnectedPage(page: Page, path: string) {
  const connection = new Promise<void>((resolve) => {
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => {
        if (String(payload).startsWith(CONNECT_PACKET)) resolve();
      }),
    );
  });
  await page.goto(path);
  await connection;
}
