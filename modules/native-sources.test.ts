import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PROJECT_ROOT = path.resolve(__dirname, '..');

const PLATFORMS = [
  {
    directoryName: 'ios',
    configKey: 'apple',
    extension: '.swift',
    functionPattern: /AsyncFunction\("(\w+)"\) \{ \((.*?)\)/g,
  },
  {
    directoryName: 'android',
    configKey: 'android',
    extension: '.kt',
    functionPattern: /AsyncFunction\("(\w+)"\)(?: Coroutine)? \{(.*?)->/g,
  },
];

const CLOUD_MODEL_PATTERN =
  /PrivateCloudCompute|private-cloud-compute|firebase[.-](ai|vertexai)|generativeai|generativelanguage|google[.-]genai/i;

function readFiles(directory, namePattern) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => namePattern.test(name) && !name.split(path.sep).includes('build'))
    .map((name) => readFileSync(path.join(directory, name), 'utf8'))
    .join('\n');
}

/** Returns entries such as `getProduct/1`: the name and the parameter count. */
function listSignatures(source, functionPattern) {
  return [...source.matchAll(functionPattern)]
    .filter(([, name]) => name !== 'addListener')
    .map(([, name, parameters]) => `${name}/${parameters.split(':').length - 1}`)
    .sort();
}

const moduleNames = readdirSync(__dirname).filter((name) => !name.includes('.'));

const implementations = moduleNames.flatMap((moduleName) =>
  PLATFORMS.filter(({ directoryName }) =>
    existsSync(path.join(__dirname, moduleName, directoryName)),
  ).map((platform) => ({ moduleName, ...platform })),
);

describe.each(implementations)('$moduleName on $directoryName', (implementation) => {
  const { moduleName, configKey, extension, functionPattern } = implementation;
  const directory = path.join(__dirname, moduleName);
  const typeScriptSource = readFiles(directory, /^index\.ts$/);
  const nativeSource = readFiles(directory, new RegExp(`\\${extension}$`));

  it('defines the functions that TypeScript declares, with equal parameter counts', () => {
    const [moduleInterface] = /interface \w+Module \{.*?^\}/ms.exec(typeScriptSource);
    const expectedSignatures = listSignatures(moduleInterface, /^ {2}(\w+)\((.*?)\):/gms);

    expect(expectedSignatures).not.toEqual([]);
    expect(listSignatures(nativeSource, functionPattern)).toEqual(expectedSignatures);
  });

  it('has the name that TypeScript requires', () => {
    const [, requiredName] = /requireNativeModule<\w+>\('(\w+)'\)/.exec(typeScriptSource);

    expect(nativeSource).toContain(` Name("${requiredName}")`);
  });

  it('defines the class that autolinking registers', () => {
    const config = JSON.parse(readFiles(directory, /^expo-module\.config\.json$/));
    const packageName = /^package (.+)$/m.exec(nativeSource)?.[1];
    const [, className] = /class (\w+) ?: Module/.exec(nativeSource);

    expect(config[configKey].modules).toEqual([
      packageName ? `${packageName}.${className}` : className,
    ]);
  });

  it('uses only error codes, statuses and events that TypeScript declares', () => {
    const declarations = typeScriptSource + readFiles(`${PROJECT_ROOT}/src/services`, /\.ts$/);
    const declaredWords = new Set(declarations.match(/\w+/g));
    const camelCaseLiterals = nativeSource.match(/(?<=")[a-z]+[A-Z]\w*(?=")/g);

    expect(camelCaseLiterals.filter((literal) => !declaredWords.has(literal))).toEqual([]);
  });
});

it('names no cloud model class or library in a native module', () => {
  const source = readFiles(__dirname, /\.(swift|kt|gradle|podspec|json|xml)$/);

  expect(CLOUD_MODEL_PATTERN.exec(source)?.[0]).toBeUndefined();
});

it('names no cloud model entitlement in the app configuration', () => {
  const source = readFileSync(path.join(PROJECT_ROOT, 'app.json'), 'utf8');

  expect(CLOUD_MODEL_PATTERN.exec(source)?.[0]).toBeUndefined();
});
