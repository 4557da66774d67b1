import {formatMoney, type Language, type ProblemFacts} from '@patli/domain';
import {ApiError, type ApiErrorCode} from '../api/http/apiError';
import {i18n} from './i18n';

/** Words a blocker or a coupon error in the shopper's language. */
export const describeProblem = ({
  code,
  amountCents = 0,
  qty = 0,
}: ProblemFacts & {code: ApiErrorCode}): string =>
  i18n.t(`errors:${code}`, {amount: formatMoney(amountCents, i18n.language as Language), qty});

/** Words anything that a call may throw. */
export const describeError = (error: unknown): string =>
  error instanceof ApiError
    ? describeProblem({...(error.details as ProblemFacts | undefined), code: error.code})
    : i18n.t('errors:unexpected');
