import axios from 'axios';

/** An answer's body. Throws unless the call succeeded. */
export function bodyOf({ status, data }) {
  if (status >= 300) {
    throw new Error(`The server answered ${status}: ${JSON.stringify(data)}`);
  }
  return data;
}

/** An axios instance that resolves to `{ status, data, headers }` for any status. */
export const httpClient = (baseURL, options) =>
  axios.create({
    baseURL,
    adapter: 'http',
    proxy: false,
    maxRedirects: 0,
    validateStatus: null,
    ...options,
  });

/** What `POST /auth/session` gave, with an `http` and sync calls that use it. */
export function signedInClient(anonymous, session) {
  const http = anonymous.create({
    headers: { Authorization: `Bearer ${session.token}` },
  });

  const pull = async since =>
    bodyOf(await http.get('/sync', { params: { since } }));

  async function pullAll(since) {
    const pages = [await pull(since)];
    while (pages.at(-1).more) {
      pages.push(await pull(pages.at(-1).cursor));
    }
    const records = pages.flatMap(page => page.records);
    return { records, cursor: pages.at(-1).cursor, pages };
  }

  return {
    ...session,
    http,
    pull,
    pullAll,
    /** Resolves to the results. */
    push: async writes => bodyOf(await http.post('/sync', { writes })).results,
    /** The data of every live record of a type, as a new phone would get it. */
    all: async type =>
      (await pullAll()).records
        .filter(record => record.type === type)
        .flatMap(record => record.data ?? []),
  };
}
