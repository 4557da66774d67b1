import {MIN_PASSWORD_LENGTH} from '@patli/domain';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FormField} from '../../shared/ui/FormField';

type LabelledProps = ComponentProps<typeof FormField>;
type FieldProps = Omit<LabelledProps, 'label'>;

const AS_TYPED = {autoCapitalize: 'none', autoCorrect: false} as const;

export const EmailField = (field: FieldProps): ReactNode => {
  const {t} = useTranslation('forms');
  return (
    <FormField
      {...AS_TYPED}
      label={t('email')}
      placeholder={t('emailPlaceholder')}
      icon={Mail}
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password only with a field marked as the user name.
      textContentType="username"
      {...field}
    />
  );
};

export const PasswordField = ({isNew, ...field}: LabelledProps & {isNew?: boolean}): ReactNode => {
  const {t} = useTranslation('forms');
  return (
    <FormField
      {...AS_TYPED}
      secureTextEntry
      icon={LockKeyhole}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('passwordHint', {min: MIN_PASSWORD_LENGTH}) : undefined}
      {...field}
    />
  );
};

export const MobileField = (field: FieldProps): ReactNode => {
  const {t} = useTranslation('forms');
  return (
    <FormField
      label={t('mobile')}
      placeholder={t('mobilePlaceholder')}
      prefix="+52"
      inputMode="tel"
      autoComplete="tel"
      {...field}
    />
  );
};
