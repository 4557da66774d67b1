import {createHash} from 'node:crypto';
import {Injectable} from '@nestjs/common';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@patli/domain';
import {RateLimiterPostgres} from 'rate-limiter-flexible';
import {Config} from '../config.ts';
import {Database} from '../database/database.service.ts';
import {networkOf, spend} from './allowance.ts';

const GUESS_WINDOW_MS = 15 * MINUTE_MS;
const FAMILIAR_FOR_MS = 90 * DAY_MS;
/** How many addresses' worth of attempts an account takes from unfamiliar addresses in all. */
const STRANGERS = 10;

type Attempt = {email: string; ip: string};
type AccountLimit = {fromAddress: RateLimiterPostgres; fromStrangers: RateLimiterPostgres};

const keyOf = (...parts: string[]): string =>
  createHash('sha256').update(parts.join('\n')).digest('base64url');

/**
 * Counted in PostgreSQL, so that instances share the counts. An account's allowance is per address,
 * so a stranger uses up only their own. A ceiling across addresses stops spread-out guessing, and
 * spares the addresses from which the owner has signed in.
 */
@Injectable()
export class SignInLimits {
  private readonly addresses: RateLimiterPostgres;
  private readonly familiar: RateLimiterPostgres;
  private readonly limits: Record<'password' | 'code' | 'mail', AccountLimit>;

  constructor(database: Database, {rateLimits}: Config) {
    const limiter = (keyPrefix: string, points: number, windowMs: number) =>
      new RateLimiterPostgres({
        storeClient: database.pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: keyPrefix === 'address',
        keyPrefix,
        points,
        duration: windowMs / 1000,
      });
    const perAccount = (name: string, points: number, windowMs: number, ceilingMs = windowMs) => ({
      fromAddress: limiter(name, points, windowMs),
      fromStrangers: limiter(`${name}-ceiling`, points * STRANGERS, ceilingMs),
    });
    this.addresses = limiter('address', rateLimits.signInsPerAddress, GUESS_WINDOW_MS);
    this.familiar = limiter('familiar', 1, FAMILIAR_FOR_MS);
    this.limits = {
      password: perAccount('password', rateLimits.guessesPerAccount, GUESS_WINDOW_MS),
      code: perAccount('code', rateLimits.guessesPerAccount, GUESS_WINDOW_MS),
      mail: perAccount('mail', rateLimits.resetsPerAccount, HOUR_MS, DAY_MS),
    };
  }

  async admitAddress(ip: string): Promise<void> {
    await spend(this.addresses, keyOf(networkOf(ip)));
  }

  admitMail(attempt: Attempt): Promise<void> {
    return this.admit(this.limits.mail, attempt);
  }

  /** Counts the guess before `check` runs, so that parallel guesses gain nothing. */
  async guess<Result>(
    secret: 'password' | 'code',
    attempt: Attempt,
    check: () => Promise<Result>,
  ): Promise<Result> {
    await this.admit(this.limits[secret], attempt);
    const result = await check();
    const key = keyOf(attempt.email, networkOf(attempt.ip));
    await this.limits[secret].fromAddress.delete(key);
    await this.familiar.set(key, 1, FAMILIAR_FOR_MS / 1000);
    return result;
  }

  private async admit(limit: AccountLimit, {email, ip}: Attempt): Promise<void> {
    await this.admitAddress(ip);
    const key = keyOf(email, networkOf(ip));
    await spend(limit.fromAddress, key);
    if (!(await this.familiar.get(key))) await spend(limit.fromStrangers, keyOf(email));
  }
}
