import type { AudioClip } from '@/lib/items/item-content';
import { FileWriter, readChunks } from '@/lib/media/file-streams';
import { createWavHeader, readWavLayout } from '@/lib/recording/wav';
import { CodedError } from '@/services/coded-error';
import type { ByteRange, FileStore } from '@/services/file-store';

interface ClipSamples extends ByteRange {
  path: string;
}

/** Joins the clips, which all have one sample format, into one WAV file. */
export async function writeMemoAudio(
  fileStore: FileStore,
  clips: readonly AudioClip[],
  outputPath: string,
): Promise<void> {
  const clipSamples: ClipSamples[] = [];
  for (const { filePath } of clips) {
    const layout = await readWavLayout(fileStore, filePath);
    if (!layout) throw new CodedError('fileMissing', `${filePath} is missing or is not a WAV file`);
    clipSamples.push({ path: filePath, offset: layout.dataOffset, length: layout.dataLength });
  }

  const output = new FileWriter(fileStore, outputPath);
  await output.write(createWavHeader(clipSamples.reduce((sum, { length }) => sum + length, 0)));
  for (const { path, ...range } of clipSamples) {
    await readChunks(fileStore, path, range, (chunk) => output.write(chunk));
  }
  await output.flush();
}
