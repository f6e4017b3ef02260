import type { CloudBackend } from './fake-cloud-storage';

/** Every tab of the origin opens the same cache, whatever its `?device=`. */
function openCache(): Promise<Cache> {
  return caches.open('fake-cloud');
}

export const browserCloudBackend: CloudBackend = {
  async keys() {
    const requests = await (await openCache()).keys();
    return requests.map((request) => new URL(request.url).pathname.slice(1));
  },
  async get(path) {
    const response = await (await openCache()).match(`/${path}`);
    return response && new Uint8Array(await response.arrayBuffer());
  },
  async set(path, bytes) {
    await (await openCache()).put(`/${path}`, new Response(bytes.slice()));
  },
  async delete(path) {
    await (await openCache()).delete(`/${path}`);
  },
};
