export const API_PORT = process.env.E2E_API_PORT ?? '8010';
export const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '5183';
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
