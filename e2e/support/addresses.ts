// globalSetup.ts sets both before a worker starts.
export const apiUrl = process.env.E2E_API_URL ?? '';
export const appUrl = process.env.E2E_APP_URL ?? '';
