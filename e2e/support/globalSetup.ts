import {exitWithError} from '../../server/src/startupError.ts';
import {serveBuiltSite} from './builtSite.ts';
import {prepareSeededTemplate} from './seededTemplate.ts';

export default async () => {
  const [app, templateUrl] = await Promise.all([
    serveBuiltSite('dev/browser/vite.config.ts'),
    prepareSeededTemplate().catch(exitWithError),
  ]);
  process.env.E2E_APP_URL = app.url;
  process.env.E2E_TEMPLATE_URL = templateUrl;
  return app.close;
};
