import {fileURLToPath} from 'node:url';
import swc from 'unplugin-swc';
import {defineProject} from 'vitest/config';

export default defineProject({
  // SWC keeps the decorator metadata that Nest needs.
  plugins: [
    swc.vite({tsconfigFile: fileURLToPath(new URL('../tsconfig.node.json', import.meta.url))}),
  ],
  test: {
    name: 'server',
    // The import worker loads its TypeScript through Node, not through Vite.
    execArgv: ['--import', new URL('../dev/register.js', import.meta.url).href],
    globalSetup: 'test/support/templateDatabase.ts',
    setupFiles: '../domain/test/seedProperties.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: {poll: {timeout: 30_000}},
  },
});
