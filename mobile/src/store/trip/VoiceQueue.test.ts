import { VoiceQueue } from './VoiceQueue';

function slowVoice() {
  const begun: string[] = [];
  let end = { resolve: () => {}, reject: () => {} };
  const queue = new VoiceQueue({
    speak: (text) =>
      new Promise((resolve, reject) => {
        begun.push(text);
        end = { resolve, reject };
      }),
    stop: async () => end.resolve(),
  });
  const settle = () => jest.advanceTimersByTimeAsync(0);
  return {
    queue,
    begun,
    async say(kind, text, staleAtM?: number) {
      queue.add([{ kind, text, topic: text, staleAtM }]);
      await settle();
    },
    async finish(how: 'resolve' | 'reject' = 'resolve') {
      end[how]();
      await settle();
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('nothing talks over a turn, and the most urgent goes next', async () => {
  const { say, finish, begun } = slowVoice();
  await say('turn', 'left');
  await say('camera', 'camera');
  await say('danger', 'bridge');
  expect(begun).toEqual(['left']);
  await finish();
  await finish();
  expect(begun).toEqual(['left', 'bridge', 'camera']);
});

test('a turn cuts in on a warning, which is then said again', async () => {
  const { say, finish, begun } = slowVoice();
  await say('warning', 'ford');
  await say('turn', 'left');
  await finish();
  expect(begun).toEqual(['ford', 'left', 'ford']);
});

test('what the vehicle has passed, or left the route before, is not said', async () => {
  const { queue, say, finish, begun } = slowVoice();
  await say('turn', 'left', 100);
  await say('turn', 'right', 120);
  await say('warning', 'ford', 900);
  await say('camera', 'camera', 900);
  queue.moveTo(150);
  await finish();
  queue.leaveRoute();
  await finish();
  expect(begun).toEqual(['left', 'ford']);
});

test('asking twice says it once', async () => {
  const { say, finish, begun } = slowVoice();
  await say('turn', 'again');
  await say('turn', 'again');
  await finish();
  expect(begun).toEqual(['again']);
});

test('speech that fails or never ends does not hold up the next prompt', async () => {
  const { say, finish, begun } = slowVoice();
  for (const text of ['one', 'two', 'three']) await say('turn', text);
  await finish('reject');
  await jest.advanceTimersByTimeAsync(5000);
  expect(begun).toEqual(['one', 'two', 'three']);
});
