import { boxTouchesUk, nationAt } from '.';

describe('nationAt', () => {
  it.each([
    ['Oakham', -0.727, 52.67, 'england'],
    ['Berwick', -2.005, 55.77, 'england'],
    ['St Mary’s, Scilly', -6.31, 49.915, 'england'],
    ['Chester', -2.89, 53.19, 'england'],
    ['Lowestoft', 1.755, 52.48, 'england'],
    ['Newport', -2.997, 51.588, 'wales'],
    ['Holyhead', -4.63, 53.31, 'wales'],
    ['Gretna', -3.067, 54.995, 'scotland'],
    ['Mull of Kintyre', -5.79, 55.31, 'scotland'],
    ['Portpatrick', -5.118, 54.843, 'scotland'],
    ['Unst', -0.85, 60.8, 'scotland'],
    ['Barra', -7.49, 56.955, 'scotland'],
    ['Belfast', -5.93, 54.597, 'northern_ireland'],
    ['Strabane', -7.463, 54.827, 'northern_ireland'],
    ['Belleek', -8.09, 54.48, 'northern_ireland'],
    ['Lifford, across the river from Strabane', -7.484, 54.834, null],
    ['Dublin', -6.26, 53.35, null],
    ['Douglas', -4.48, 54.15, null],
    ['St Helier', -2.11, 49.19, null],
    ['Calais', 1.85, 50.95, null],
  ])('%s', (_place, lon, lat, nation) => {
    expect(nationAt([lon, lat])).toBe(nation);
  });
});

describe('boxTouchesUk', () => {
  it('accepts a box inside, across the border or around the whole country', () => {
    expect(boxTouchesUk([-0.8, 52.6, -0.7, 52.7])).toBe(true);
    expect(boxTouchesUk([-7.6, 54.82, -7.45, 54.85])).toBe(true);
    expect(boxTouchesUk([-20, 40, 10, 70])).toBe(true);
  });

  it('refuses a box in Donegal, on the Isle of Man or far away', () => {
    expect(boxTouchesUk([-8.2, 54.9, -7.7, 55.1])).toBe(false);
    expect(boxTouchesUk([-4.7, 54.1, -4.4, 54.3])).toBe(false);
    expect(boxTouchesUk([2.2, 48.8, 2.4, 48.9])).toBe(false);
  });
});
