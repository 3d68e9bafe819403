const NAME = 'tokens';

/** The session and refresh tokens, in memory and in secure storage. */
export function createTokens(secureStorage) {
  let current = null;
  let signOuts = 0;
  return {
    current: () => current,
    signOuts: () => signOuts,
    async load() {
      current = JSON.parse(await secureStorage.get(NAME));
      return current;
    },
    // Stored before use: using a new token retires the one before it.
    async save({ token, refreshToken }) {
      await secureStorage.set(NAME, JSON.stringify({ token, refreshToken }));
      current = { token, refreshToken };
    },
    async clear() {
      current = null;
      signOuts += 1;
      await secureStorage.remove(NAME);
    },
  };
}
