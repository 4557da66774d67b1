import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {include: ['dev/phone/test/*.check.ts'], testTimeout: 900_000},
});
