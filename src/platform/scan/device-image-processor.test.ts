import { ImageManipulator } from 'expo-image-manipulator';

import { deviceImageProcessor } from './device-image-processor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const OPTIONS = { maxSidePixels: 2_000, rotationDegrees: 0 } as const;

/** The size is that of the decoded image, to which the module has applied the EXIF orientation. */
function mockDecodedImage(width: number, height: number) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///output.jpg', width, height })),
  };
  const context = {
    resize: jest.fn(),
    rotate: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => image),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  return { context, image };
}

it.each([
  { width: 3_000, height: 4_000, expected: [{ height: 2_000 }] },
  { width: 4_000, height: 3_000, expected: [{ width: 2_000 }] },
  { width: 2_000, height: 1_500, expected: [] },
  { width: 640, height: 480, expected: [] },
])('resizes $width x $height with $expected', async ({ width, height, expected }) => {
  const { context } = mockDecodedImage(width, height);

  await deviceImageProcessor.createJpeg('file:///photo.heic', OPTIONS);

  expect(context.resize.mock.calls.flat()).toEqual(expected);
});

it('encodes a small image too, which drops its metadata', async () => {
  const { image } = mockDecodedImage(640, 480);

  const { uri } = await deviceImageProcessor.createJpeg('file:///photo.heic', OPTIONS);

  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(uri).toBe('file:///output.jpg');
});

it('rotates by rotationDegrees', async () => {
  const { context } = mockDecodedImage(640, 480);

  await deviceImageProcessor.createJpeg('file:///page.jpg', { ...OPTIONS, rotationDegrees: 90 });

  expect(context.rotate).toHaveBeenCalledWith(90);
});

it('releases the context and both bitmaps when encoding fails', async () => {
  const { context, image } = mockDecodedImage(3_000, 4_000);
  image.saveAsync.mockRejectedValue(new Error('Cannot write'));

  await expect(deviceImageProcessor.createJpeg('file:///photo.jpg', OPTIONS)).rejects.toThrow(
    'Cannot write',
  );

  expect(context.release).toHaveBeenCalledTimes(1);
  expect(image.release).toHaveBeenCalledTimes(2);
});

it('rejects with imageUnreadable when decoding fails', async () => {
  mockDecodedImage(1, 1).context.renderAsync.mockRejectedValue(new Error('Cannot load'));

  await expect(
    deviceImageProcessor.createJpeg('file:///corrupt.jpg', OPTIONS),
  ).rejects.toMatchObject({ code: 'imageUnreadable' });
});
