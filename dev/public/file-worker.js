importScripts('/serve-requests.js');

self.serveRequests({
  /** Writes in place, which a page cannot: its `createWritable` copies the whole file first. */
  async write(fileHandle, position, bytes) {
    const accessHandle = await fileHandle.createSyncAccessHandle();
    try {
      accessHandle.write(bytes, { at: position });
    } finally {
      accessHandle.close();
    }
  },
});
