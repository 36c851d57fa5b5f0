import createClient from 'openapi-fetch';

/** Returns a typed client that throws on every refusal. */
export function createApiClient<Paths extends object>(baseUrl: string, token?: string) {
  const client = createClient<Paths>({
    baseUrl,
    headers: { Authorization: token && `Bearer ${token}` },
  });
  client.use({
    async onResponse({ request, response }) {
      if (response.ok) return;
      const problem = await response.text();
      throw new Error(`${request.method} ${request.url} returned ${response.status}: ${problem}`);
    },
  });
  return client;
}

export async function readBody<Body>(request: Promise<{ data?: Body }>): Promise<Body> {
  const { data } = await request;
  if (data === undefined) throw new Error('The response has no body');
  return data;
}
