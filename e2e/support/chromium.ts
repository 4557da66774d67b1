import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];

export const findChromium = (): string => {
  const given = process.env.CHROMIUM_PATH;
  const path = (given ? [given] : NAMES)
    .map(name => which.sync(name, {nothrow: true}))
    .find(Boolean);
  if (path) return path;
  throw new Error(
    given
      ? `CHROMIUM_PATH is ${given}, which is not a program.`
      : 'The browser tests need Chromium. Put it on PATH, or set CHROMIUM_PATH to its program.',
  );
};
