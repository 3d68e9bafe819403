import axios from 'axios';
import { ApiError } from './ApiError.js';

const TIMEOUT_MS = 45_000;

/**
 * The one axios instance, as `call(config)`, which resolves to the answer's
 * body or throws an ApiError. `expects` names a field that the body must have,
 * since a Wi-Fi sign-in page answers 200 too. `open` calls carry no token.
 */
export function createClient({ serverUrl, httpAdapter, tokens, onSignedOut }) {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: TIMEOUT_MS,
    adapter: httpAdapter,
  });

  async function send({ expects, headers, ...config }, token) {
    const bearer = token && { Authorization: `Bearer ${token}` };
    const response = await http
      .request({ ...config, headers: { ...headers, ...bearer } })
      .catch(error => {
        throw new ApiError(error.response);
      });
    if (expects && response.data?.[expects] === undefined) {
      throw new ApiError(response);
    }
    return response.data;
  }

  async function refresh(held) {
    try {
      const renewed = await send({
        method: 'post',
        url: '/auth/refresh',
        data: { refreshToken: held.refreshToken },
        expects: 'token',
      });
      if (tokens.current() === held) {
        await tokens.save(renewed);
      }
    } catch (error) {
      if (error.refused && tokens.current() === held) {
        await tokens.clear().finally(onSignedOut);
      }
      throw error;
    }
  }

  let refreshing = null;

  return async function call({ open, ...config }) {
    const held = open ? null : tokens.current();
    const signOuts = tokens.signOuts();
    try {
      return await send(config, held?.token);
    } catch (error) {
      if (error.status !== 401 || !held) {
        throw error;
      }
    }
    // Calls that fail together wait on one refresh.
    if (tokens.current() === held) {
      refreshing ??= refresh(held).finally(() => {
        refreshing = null;
      });
      await refreshing;
    }
    // One account's call is never resent with the next account's token.
    const sameSignIn = tokens.signOuts() === signOuts;
    return send(config, sameSignIn ? tokens.current().token : null);
  };
}
