import { RoadsService } from './roads.service';

it('refuses a box over 4 MB of stored cells without reading them', async () => {
  const cells = { list: async () => [{ size: 2e6 }, { size: 2e6 + 1 }], readMany: jest.fn() };
  const roads = new RoadsService(cells as never).within({} as never, [-1, 52, -0.9, 52.1], 'full');
  await expect(roads).rejects.toMatchObject({ statusCode: 422, code: 'area_too_large' });
  expect(cells.readMany).not.toHaveBeenCalled();
});
