import { createTestServices } from '../../test/create-test-services';
import { openLibrary } from './library';

it('closes the connection when the device id cannot be stored', async () => {
  const services = createTestServices();
  const connection = await services.openDatabase();
  const close = jest.spyOn(connection, 'close');

  const opening = openLibrary({
    ...services,
    openDatabase: async () => connection,
    createId: () => null,
  });

  await expect(opening).rejects.toMatchObject({ code: 'SQLITE_CONSTRAINT_NOTNULL' });
  expect(close).toHaveBeenCalledTimes(1);
});
