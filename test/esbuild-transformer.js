const { transformSync } = require('esbuild');

/** A Jest transformer that only strips types and converts modules, many times faster than Babel. */
module.exports = {
  process(source, sourcefile) {
    return transformSync(source, {
      sourcefile,
      loader: sourcefile.endsWith('.ts') ? 'ts' : 'tsx',
      format: 'cjs',
      jsx: 'automatic',
      target: 'node20',
      supported: { 'dynamic-import': false },
      sourcemap: 'external',
      tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
    });
  },
};
