importScripts(
  '/serve-requests.js',
  '/vendor/tf-core.min.js',
  '/vendor/tf-converter.min.js',
  '/vendor/tf-backend-wasm.min.js',
  '/vendor/universal-sentence-encoder.min.js',
);

// TensorFlow.js requests all seven weight files before it reads one, and a browser opens only six
// connections to a host. Reading each body at once frees a connection for the seventh.
const fetchResponse = self.fetch.bind(self);
self.fetch = async (...parameters) => {
  const response = await fetchResponse(...parameters);
  return new Response(await response.arrayBuffer(), response);
};

async function loadModel() {
  self.tf.wasm.setWasmPaths('/vendor/');
  await self.tf.setBackend('wasm');
  return self.use.load({
    modelUrl: '/vendor/sentence-encoder/model.json',
    vocabUrl: '/vendor/sentence-encoder/vocab.json',
  });
}

const modelPromise = loadModel();

self.serveRequests({
  async embed(text) {
    const model = await modelPromise;
    const tensor = await model.embed([text]);
    const vector = await tensor.data();
    tensor.dispose();
    return vector;
  },
});
