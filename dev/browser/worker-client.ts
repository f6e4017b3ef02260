interface WorkerResponse {
  id: number;
  result?: unknown;
  errorMessage?: string;
}

export type WorkerClient = <Result>(method: string, ...parameters: unknown[]) => Promise<Result>;

/** Calls the handlers that `worker` passed to `serveRequests`. */
export function createWorkerClient(worker: Worker): WorkerClient {
  const responseHandlers = new Map<number, (response: WorkerResponse) => void>();
  let nextId = 0;
  let loadError: Error | null = null;

  worker.onmessage = ({ data: response }: MessageEvent<WorkerResponse>) => {
    responseHandlers.get(response.id)?.(response);
  };
  worker.onerror = ({ message }) => {
    loadError = new Error(`The worker failed to load: ${message}`);
    for (const [id, handleResponse] of responseHandlers) {
      handleResponse({ id, errorMessage: loadError.message });
    }
  };

  return <Result>(method: string, ...parameters: unknown[]) =>
    new Promise<Result>((resolve, reject) => {
      if (loadError) throw loadError;
      const id = nextId++;
      responseHandlers.set(id, ({ result, errorMessage }) => {
        responseHandlers.delete(id);
        if (errorMessage === undefined) resolve(result as Result);
        else reject(new Error(errorMessage));
      });
      worker.postMessage({ id, method, parameters });
    });
}
