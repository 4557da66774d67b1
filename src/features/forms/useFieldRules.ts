import {
  FIELD_LIMITS,
  isEmail,
  isPostcode,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
  normaliseEmail,
  normalisePhone,
  RESET_CODE_LENGTH,
} from '@patli/domain';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {boolean, type Schema, string, type StringSchema} from 'yup';

type FieldRules = Record<
  'email' | 'phone' | 'postcode' | 'typedPassword' | 'newPassword' | 'resetCode' | 'consent',
  Schema
> &
  Record<'requiredText' | 'optionalText', (field: keyof typeof FIELD_LIMITS) => Schema>;

/** The checks and limits that the server applies, worded in the shopper's language. */
export const useFieldRules = (): FieldRules => {
  const {t} = useTranslation('forms');
  return useMemo(() => {
    const required = t('errors.required');
    const upTo = (max: number): StringSchema => string().max(max, t('errors.tooLong', {max}));
    const passing = (check: (text: string) => boolean, message: string): Schema =>
      string().test('format', message, (text = '') => check(text));
    return {
      email: passing(text => isEmail(normaliseEmail(text)), t('errors.email')),
      phone: passing(text => normalisePhone(text) !== null, t('errors.phone')),
      postcode: passing(isPostcode, t('errors.postcode')),
      typedPassword: upTo(MAX_PASSWORD_LENGTH).required(required),
      newPassword: upTo(MAX_PASSWORD_LENGTH)
        .ensure()
        .min(MIN_PASSWORD_LENGTH, t('errors.shortPassword', {min: MIN_PASSWORD_LENGTH})),
      resetCode: passing(
        text => text.length === RESET_CODE_LENGTH,
        t('errors.code', {length: RESET_CODE_LENGTH}),
      ),
      consent: boolean().isTrue(t('errors.consent')),
      requiredText: field => upTo(FIELD_LIMITS[field]).trim().required(required),
      optionalText: field => upTo(FIELD_LIMITS[field]).trim(),
    };
  }, [t]);
};
