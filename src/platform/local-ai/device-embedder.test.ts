import { getLocalAIModule } from '../../../modules/local-ai';
import { deviceEmbedder } from './device-embedder';

jest.mock('../../../modules/local-ai');

const embedText = jest.fn();

beforeEach(() => {
  jest.mocked(getLocalAIModule).mockReturnValue({ embedText });
});

it('scales the vector to unit length', async () => {
  embedText.mockResolvedValue([3, -4]);

  expect(await deviceEmbedder.embed('budget', 'en', 'query')).toEqual(Float32Array.of(0.6, -0.8));
});

it('keeps the zero vector free of NaN', async () => {
  embedText.mockResolvedValue([0, 0]);

  expect(await deviceEmbedder.embed('', 'en', 'document')).toEqual(Float32Array.of(0, 0));
});

it.each([
  ['query', true],
  ['document', false],
])('passes the role %s as isQuery %s', async (role, isQuery) => {
  embedText.mockResolvedValue([1]);

  await deviceEmbedder.embed('予算', 'ja', role);

  expect(embedText).toHaveBeenLastCalledWith('予算', 'ja', isQuery);
});
