/** @typedef {import('../../../../e2e/support/platform.gen.ts').components['schemas']} Schemas */

const apiKey = 'dev-platform-key';

/**
 * Calls the platform API, and throws an Error that names the problem if the call is refused.
 * @template T
 * @param {string} method
 * @param {string} path
 * @param {object} [body] Sent as multipart if it is FormData, else as JSON.
 * @returns {Promise<T>}
 */
export async function callApi(method, path, body) {
  const isMultipart = body instanceof FormData;
  const response = await fetch(`/platform${path}`, {
    method,
    headers: {
      Authorization: `Bearer ${apiKey}`,
      ...(!isMultipart && { 'Content-Type': 'application/json' }),
    },
    body: isMultipart ? body : JSON.stringify(body),
  });
  const content = response.status === 204 ? null : await response.json();
  if (!response.ok) throw new Error(describeProblem(content));
  return content;
}

/**
 * Returns the items of every page of a list.
 * @template T
 * @param {string} path
 * @param {Record<string, string>} [filter]
 * @returns {Promise<T[]>}
 */
export async function listItems(path, filter = {}) {
  const query = new URLSearchParams({ ...filter, limit: '200' });
  /** @type {{items: T[], nextCursor: string | null}} */
  const { items, nextCursor } = await callApi('GET', `${path}?${query}`);
  if (!nextCursor) return items;
  return [...items, ...(await listItems(path, { ...filter, cursor: nextCursor }))];
}

/** @param {Schemas['Problem']} problem */
function describeProblem({ status, code, errors }) {
  const fields = (errors ?? []).map((error) => `${error.field}: ${error.code}`);
  return [`${status} ${code}`, ...fields].join(' · ');
}
