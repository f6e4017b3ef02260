import { renderApp } from '../render-app';

/** `renderApp`, for flows through several screens. Presses reach the app that was launched last. */
export async function launchApp(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  return {
    ...app,
    async pressInOrder(...names: (string | RegExp)[]) {
      for (const name of names) await app.press(name);
    },
  };
}
