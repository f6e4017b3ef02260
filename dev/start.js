// Starts the dev server with no network access. Further arguments go to `expo start`.
const { spawnSync } = require('node:child_process');

const { copyVendorFiles } = require('./copy-vendor-files');

// Expo exits when it fails to open a browser, as it does in a container or over SSH.
const hasDisplay = Boolean(process.env.DISPLAY || process.env.WAYLAND_DISPLAY);
if (process.platform === 'linux' && !hasDisplay) process.env.BROWSER ??= 'none';

copyVendorFiles();

const expoArguments = ['start', __dirname, '--dev-client', '--web', '--offline'];
const { status } = spawnSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), ...expoArguments, ...process.argv.slice(2)],
  { stdio: 'inherit' },
);
process.exitCode = status ?? 1;
