import {defineProject} from 'vitest/config';
import server from '../server/vitest.config.ts';

export default defineProject({
  ...server,
  test: {...server.test, name: 'dev', globalSetup: '../server/test/support/templateDatabase.ts'},
});
