/** Returns the address of a service that Playwright's web server started. */
export function getServiceUrl(service: 'app' | 'api' | 'fixtures'): string {
  const urls = { app: process.env.E2E_APP_URL, api: process.env.E2E_API_URL, fixtures: process.env.E2E_FIXTURES_URL };
  const url = urls[service];
  if (!url) throw new Error(`The web server reported no address for service=${service}.`);
  return url;
}
