import { File } from 'expo-file-system';

import { CodedError } from '@/services/coded-error';

import { getPdfPagesModule } from '../../modules/pdf-pages';
import { createPdfRenderer } from './device-pdf-renderer';
import { deviceFileStore } from './storage/device-file-store';

jest.mock('../../modules/pdf-pages');
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

const PDF_PATH = 'temporary/handout.pdf';

const renderPage = jest.fn();
const renderer = createPdfRenderer(deviceFileStore);

beforeEach(() => {
  jest.mocked(getPdfPagesModule).mockReturnValue({ renderPage });
  renderPage.mockImplementation(async (_pdfUri, _pageIndex, _sidePixels, imageUri) =>
    new File(imageUri).create(),
  );
});

it('returns the URI that the page was rendered to', async () => {
  const imageUri = await renderer.renderPage(PDF_PATH, 3, 2000);

  expect(renderPage).toHaveBeenLastCalledWith(deviceFileStore.getUri(PDF_PATH), 3, 2000, imageUri);
});

it('renders into a directory that clearCaches deletes', async () => {
  const image = new File(await renderer.renderPage(PDF_PATH, 0, 2000));
  expect(image.exists).toBe(true);

  await deviceFileStore.clearCaches();

  expect(image.exists).toBe(false);
});

it("keeps the module's error code", async () => {
  renderPage.mockRejectedValue(new CodedError('pdfDamaged', 'unreadable'));

  await expect(renderer.renderPage(PDF_PATH, 0, 2000)).rejects.toMatchObject({
    code: 'pdfDamaged',
  });
});
