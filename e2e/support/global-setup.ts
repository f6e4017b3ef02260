// Playwright runs the function that `startDevServer` returns after the last test.
export { startDevServer as default } from './dev-server';
