/** One named part of the browser's local storage. */
export function browserStorage(part) {
  const prefix = `${part}:`;
  return {
    get: async name => localStorage.getItem(prefix + name),
    set: async (name, value) => localStorage.setItem(prefix + name, value),
    remove: async name => localStorage.removeItem(prefix + name),
    keys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}
