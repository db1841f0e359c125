import { TilesService } from './tiles.service';

const LOW_ZOOM_CELL = { z: 8, x: 127, y: 83 };

function createService() {
  const readOne = jest.fn(async ({ version }) => Buffer.from(version));
  return { service: new TilesService({ readOne }), readOne };
}

it('reads a low-zoom tile from the database once', async () => {
  const { service, readOne } = createService();
  await service.getTile({ version: 'a' }, LOW_ZOOM_CELL);
  await service.getTile({ version: 'a' }, LOW_ZOOM_CELL);
  expect(readOne).toHaveBeenCalledTimes(1);
});

it('does not serve a tile cached for another map version', async () => {
  const { service } = createService();
  await service.getTile({ version: 'a' }, LOW_ZOOM_CELL);
  expect(await service.getTile({ version: 'b' }, LOW_ZOOM_CELL)).toEqual(Buffer.from('b'));
});
