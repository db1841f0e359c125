import which from 'which';

export const CHROMIUM = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  // Software WebGL, so that the map draws without a graphics card.
  args: [
    '--use-angle=swiftshader',
    '--enable-unsafe-swiftshader',
    '--disable-gpu-compositing',
    '--disable-gpu-rasterization',
    '--disable-background-networking',
    '--disable-quic',
  ],
};

/**
 * Skips WebGL draw calls, which take half of a test's CPU time. MapLibre still loads, lays out and
 * hit-tests its features, but the canvas stays blank, so a test that reads pixels needs CHROMIUM.
 */
export const CHROMIUM_WITHOUT_DRAW_CALLS = {
  ...CHROMIUM,
  args: [...CHROMIUM.args, '--disable-gl-drawing-for-tests'],
};
