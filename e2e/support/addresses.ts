export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 3100);

/** Each worker runs a server of its own, on the two ports after those of the previous worker. */
export const API_PORT = PREVIEW_PORT + 1 + 2 * Number(process.env.TEST_PARALLEL_INDEX ?? 0);

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const CONTROL_URL = `http://127.0.0.1:${API_PORT + 1}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
