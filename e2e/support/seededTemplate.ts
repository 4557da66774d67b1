import {createHash} from 'node:crypto';
import {readdir, readFile} from 'node:fs/promises';
import {join} from 'node:path';
import {Client} from 'pg';
import {createDatabase, dropDatabase, siblingDatabaseUrl} from '../../dev/server/databases.ts';
import {withConnectionAdvice} from '../../server/src/database/connectionAdvice.ts';
import {ROOT, spawnDevServer, START_TIME} from './devServer.ts';

const PREFIX = 'patli_e2e_seed_';
const SOURCES = ['dev/seed', 'server/src/database/migrations', 'domain/src/search'];

const hashSources = async () => {
  const folders = await Promise.all(
    SOURCES.map(folder => readdir(join(ROOT, folder), {recursive: true, withFileTypes: true})),
  );
  const files = folders
    .flat()
    .filter(entry => entry.isFile() && !entry.name.includes('.test.'))
    .map(entry => join(entry.parentPath, entry.name));
  const hash = createHash('sha1').update(START_TIME);
  for (const file of [...files.sort(), join(ROOT, 'dev/accounts.json')])
    hash.update(await readFile(file));
  return hash.digest('hex').slice(0, 12);
};

/** Each template's comment holds the time at which it was last used. */
const dropUnusedTemplates = async (admin: Client) => {
  const {rows} = await admin.query(
    `SELECT datname FROM pg_database
     WHERE starts_with(datname, $1) AND shobj_description(oid, 'pg_database') < $2`,
    [PREFIX, new Date(Date.now() - 3 * 3_600_000).toISOString()],
  );
  for (const {datname} of rows) await dropDatabase(siblingDatabaseUrl(datname));
};

/** The address of a seeded database to clone. It is kept for later runs until its sources change. */
export const prepareSeededTemplate = async () => {
  const name = PREFIX + (await hashSources());
  const admin = new Client(siblingDatabaseUrl('postgres'));
  await admin.connect().catch(error => {
    throw withConnectionAdvice(error, siblingDatabaseUrl(name));
  });
  try {
    await admin.query('SELECT pg_advisory_lock(hashtext($1))', [name]);
    const {rowCount} = await admin.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (!rowCount) {
      const draftUrl = siblingDatabaseUrl(`${name}_draft`);
      await dropDatabase(draftUrl);
      await createDatabase(draftUrl);
      await (await spawnDevServer(draftUrl)).stop();
      await admin.query(`ALTER DATABASE ${name}_draft RENAME TO ${name}`);
    }
    await admin.query(`COMMENT ON DATABASE ${name} IS '${new Date().toISOString()}'`);
    await dropUnusedTemplates(admin);
  } finally {
    await admin.end();
  }
  return siblingDatabaseUrl(name);
};
