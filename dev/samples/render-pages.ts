// Renders the sample library's page images, and the page that the fake camera shows.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { CAMERA_PAGE, CAMERA_PAGE_PATH } from '../../e2e/fixtures/camera-page';
import { findChromium } from '../../e2e/support/chromium';
import { SAMPLE_PAGE_SIZE, SAMPLE_PAGES, type SamplePage } from './sample-pages';

const JPEG_OPTIONS = { type: 'jpeg', quality: 70 } as const;
const CAMERA_FRAME_SIZE = { width: 1200, height: 1600 };

function createFontFace(family: string, modulePath: string): string {
  const data = readFileSync(require.resolve(modulePath)).toString('base64');
  return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${data}); }`;
}

const STYLES = `
  ${createFontFace('Print', '@expo-google-fonts/host-grotesk/400Regular/HostGrotesk_400Regular.ttf')}
  ${createFontFace('Heading', '@expo-google-fonts/host-grotesk/700Bold/HostGrotesk_700Bold.ttf')}
  ${createFontFace('Marker', '@expo-google-fonts/caveat/600SemiBold/Caveat_600SemiBold.ttf')}
  body { margin: 0; height: 100vh; display: grid; place-items: center; background: #4a4f57; }
  article { box-sizing: border-box; padding: 100px 100px 70px;
    width: ${SAMPLE_PAGE_SIZE.width}px; height: ${SAMPLE_PAGE_SIZE.height}px; }
  .print { background: linear-gradient(160deg, #fbfaf6, #efede6); color: #23262b; font: 38px/1.55 Print;
    display: flex; flex-direction: column; }
  .print h1 { margin: 0 0 48px; font: 64px/1.15 Heading; }
  .print p { margin: 0 0 38px; }
  .print footer { margin-top: auto; padding-top: 20px; border-top: 2px solid #b9b8b2; color: #55595f; font-size: 26px; }
  .whiteboard { background: linear-gradient(120deg, #f7fafb, #e3e9ec); border: 18px solid #b4bac1;
    color: #1d3f94; font: 76px/1.1 Marker; }
  .whiteboard h1 { margin: 0 0 40px; color: #23262b; font: 130px/1 Marker; rotate: -2deg; }
  .whiteboard p { margin: 0 0 52px; rotate: -1deg; }
  .whiteboard p:last-of-type { color: #b3261e; rotate: 1deg; }
`;

function createPageHtml({ layout, issuer, heading, paragraphs }: SamplePage): string {
  return `<style>${STYLES}</style>
    <article class="${layout}">
      <h1>${heading}</h1>
      ${paragraphs.map((paragraph) => `<p>${paragraph}</p>`).join('')}
      ${issuer ? `<footer>${issuer}</footer>` : ''}
    </article>`;
}

async function renderPages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: SAMPLE_PAGE_SIZE });
  for (const [name, samplePage] of Object.entries(SAMPLE_PAGES)) {
    await page.setContent(createPageHtml(samplePage));
    await page.screenshot({ ...JPEG_OPTIONS, path: path.join(__dirname, `pages/${name}.jpg`) });
  }
  await page.setViewportSize(CAMERA_FRAME_SIZE);
  await page.setContent(createPageHtml(CAMERA_PAGE));
  writeFileSync(CAMERA_PAGE_PATH, await page.screenshot(JPEG_OPTIONS));
  await browser.close();
}

void renderPages();
