import { nodeCipher } from '../../../test/fakes/node-cipher';
import { FORMAT_VERSION, openEnvelope, sealEnvelope } from './envelope';

const KEY = new Uint8Array(32).fill(7);
const PLAINTEXT = new TextEncoder().encode('Budget review');
const VERSION_INDEX = 3;

describe('envelopes', () => {
  it('opens an envelope of format version 1', async () => {
    const envelope = new Uint8Array(
      Buffer.from(
        '5348460104c2c07fba6a14fc6a80638bb134f38a83d572ca1f9baf3fab8ae22dfda9ac5ac215e2eb54d0a08e9d',
        'hex',
      ),
    );

    expect(await openEnvelope(nodeCipher, KEY, 'name', envelope)).toEqual(PLAINTEXT);
  });

  it.each<[string, Uint8Array, string, (envelope: Uint8Array) => Uint8Array]>([
    ['another name', KEY, 'other', (envelope) => envelope],
    ['another key', new Uint8Array(32), 'name', (envelope) => envelope],
    ['a changed byte', KEY, 'name', (envelope) => envelope.with(20, envelope[20]! ^ 1)],
    ['a missing end', KEY, 'name', (envelope) => envelope.slice(0, -1)],
    ['no bytes', KEY, 'name', () => new Uint8Array()],
    ['foreign bytes', KEY, 'name', () => new TextEncoder().encode('<html>Sign in</html>')],
  ])('reports an envelope with %s as damaged', async (_description, key, name, change) => {
    const envelope = change(await sealEnvelope(nodeCipher, KEY, 'name', PLAINTEXT));

    await expect(openEnvelope(nodeCipher, key, name, envelope)).rejects.toMatchObject({
      code: 'objectDamaged',
    });
  });

  it('reports a higher format version as too new', async () => {
    const envelope = await sealEnvelope(nodeCipher, KEY, 'name', PLAINTEXT);
    envelope[VERSION_INDEX] = FORMAT_VERSION + 1;

    await expect(openEnvelope(nodeCipher, KEY, 'name', envelope)).rejects.toMatchObject({
      code: 'objectTooNew',
    });
  });
});
