import { getServerPort } from '../../dev/ports';

export const APP_PORT = Number(process.env.E2E_APP_PORT ?? 8091);
export const SERVER_PORT = getServerPort(APP_PORT);
export const APP_URL = `http://127.0.0.1:${APP_PORT}`;
export const API_URL = `http://127.0.0.1:${SERVER_PORT}`;
