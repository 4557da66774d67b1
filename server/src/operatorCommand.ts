import 'reflect-metadata';
import {randomBytes} from 'node:crypto';
import {isEmail, normaliseEmail} from '@patli/domain';
import type {EntityManager} from 'typeorm';
import {removeOperator, saveOperator} from './accounts/saveOperator.ts';
import {UserEntity} from './accounts/user.entity.ts';
import {readConfig} from './config.ts';
import {openDataSource} from './database/dataSource.ts';
import {loadEnvironment} from './environment.ts';
import {exitWithError, StartupError} from './startupError.ts';

const USAGE = `Usage:
  npm run operator -- add EMAIL [NAME]   create an operator, or give one a new password
  npm run operator -- remove EMAIL       take the role away
  npm run operator -- list`;

type Action = (manager: EntityManager) => Promise<string>;

const add =
  (email: string, name?: string): Action =>
  async manager => {
    const password = randomBytes(15).toString('base64url');
    await saveOperator(manager, {email, password, name}, Date.now());
    return `${email} can sign in at /backoffice/\nPassword (shown only now): ${password}`;
  };

const remove =
  (email: string): Action =>
  async manager => {
    if (await removeOperator(manager, email)) return `${email} is no longer an operator.`;
    throw new StartupError(`${email} is not an operator.`);
  };

const list: Action = async manager => {
  const users = await manager.find(UserEntity, {where: {role: 'operator'}, order: {email: 'ASC'}});
  return users.map(user => user.email).join('\n') || 'There are no operators.';
};

const chooseAction = ([verb, address = '', ...name]: string[]): Action => {
  if (verb === 'list') return list;
  const email = normaliseEmail(address);
  if (isEmail(email) && verb === 'add') return add(email, name.join(' ') || undefined);
  if (isEmail(email) && verb === 'remove') return remove(email);
  throw new StartupError(USAGE);
};

const run = async (): Promise<void> => {
  const action = chooseAction(process.argv.slice(2));
  const dataSource = await openDataSource(readConfig(loadEnvironment()).databaseUrl);
  console.log(await action(dataSource.manager));
  await dataSource.destroy();
};

await run().catch(exitWithError);
