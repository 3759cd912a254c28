import { getApiUrl } from '../../dev/commands/processes';

// Not the ports of `npm run dev`, so that both can run at once.
export const API_PORT = Number(process.env.PARAPET_E2E_PORT || 8100);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = getApiUrl(API_PORT);
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
