/** Answers each `{ id, method, parameters }` message from `createWorkerClient` with `handlers`. */
self.serveRequests = (handlers) => {
  self.onmessage = async ({ data: { id, method, parameters } }) => {
    try {
      self.postMessage({ id, result: await handlers[method](...parameters) });
    } catch (error) {
      self.postMessage({ id, errorMessage: String(error) });
    }
  };
};
