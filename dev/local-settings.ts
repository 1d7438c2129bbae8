/** Secrets that guard nothing: they are known only to the stand-ins on this machine. */
export const LOCAL_SECRETS = {
  APP_SECRET: 'local-app-secret-not-for-production',
  MARKETPLACE_API_KEY: 'local-marketplace-key-not-for-production',
  PAYSTACK_SECRET_KEY: 'sk_test_local',
};

const FIRST_PORT = Number(process.env.DEV_PORT ?? 4000);

export const DEV_PORTS = {
  api: FIRST_PORT,
  preview: FIRST_PORT + 1,
  paystack: FIRST_PORT + 2,
  controls: FIRST_PORT + 3,
};

export function localUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}
