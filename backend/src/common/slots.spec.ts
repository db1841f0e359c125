import { Slots } from './slots';

it('shares its room between clients, and gets it back from jobs that fail', async () => {
  const slots = new Slots(3, 2);
  const attempt = (client) =>
    slots.run({ client }, () => Promise.reject({ code: 'ran' })).catch(({ code }) => code);
  for (let round = 0; round < 2; round++) {
    const outcomes = await Promise.all([...'aaabc'].map(attempt));
    expect(outcomes).toEqual(['ran', 'ran', 'overloaded', 'ran', 'overloaded']);
  }
});
