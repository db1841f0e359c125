import which from 'which';

export const CHROMIUM = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  // Software WebGL, so that the map draws without a graphics card.
  args: [
    '--use-angle=swiftshader',
    '--enable-unsafe-swiftshader',
    '--disable-background-networking',
    '--disable-quic',
  ],
};
