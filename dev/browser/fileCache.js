// One Cache Storage bucket for each account. The browser limits its size.
const objectUrls = new Map();

const getPath = name => `/${encodeURIComponent(name)}`;

export const fileCache = {
  readText: async (userId, name) => {
    const response = await caches.match(getPath(name), {cacheName: userId});
    return response ? response.text() : null;
  },

  writeText: async (userId, name, text) => {
    const cache = await caches.open(userId);
    await cache.put(getPath(name), new Response(text));
  },

  downloadFile: async (userId, name, url) => {
    const cache = await caches.open(userId);
    if (!(await cache.match(getPath(name)))) {
      const response = await fetch(url);
      if (!response.ok) {
        throw new Error(
          `Download of name=${name} returned status=${response.status}`,
        );
      }
      await cache.put(getPath(name), response);
    }
    const key = `${userId}/${name}`;
    if (!objectUrls.has(key)) {
      const response = await cache.match(getPath(name));
      objectUrls.set(key, URL.createObjectURL(await response.blob()));
    }
    return objectUrls.get(key);
  },

  clearAccount: userId => caches.delete(userId),
};
