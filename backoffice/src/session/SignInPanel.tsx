import {Button, Card, Stack, Typography} from '@mui/material';
import {type LoginBody, loginBodySchema} from '@patli/domain/api';
import {useMutation} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {TextInput} from 'react-admin';
import {SchemaForm} from '../forms/SchemaForm';
import {SecretInput} from '../forms/SecretInput';
import type {MessageKey} from '../i18n/messages';
import {useText} from '../i18n/useText';
import {gradient} from '../theme/tokens';
import {ErrorNotice} from '../ui/Notice';
import {Wordmark} from '../ui/Wordmark';

type SignInPanelProps = {
  title: MessageKey;
  text: MessageKey;
  onSubmit: (body: LoginBody) => Promise<unknown>;
  children?: ReactNode;
};

export const SignInPanel = ({title, text, onSubmit, children}: SignInPanelProps): ReactNode => {
  const t = useText();
  const {mutate, isPending, error} = useMutation({mutationFn: onSubmit});
  return (
    <Stack
      sx={({palette}) => ({
        minHeight: '100vh',
        flexShrink: 0,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 3,
        p: 2,
        color: 'patli.colors.onFill',
        background: gradient(135, palette.patli.gradients.hero),
      })}>
      <Wordmark size={56} />
      <Card sx={{width: '100%', maxWidth: 420, p: 4, display: 'grid', gap: 2.5}}>
        <div>
          <Typography variant="h1" gutterBottom>
            {t(title)}
          </Typography>
          <Typography color="textSecondary">{t(text)}</Typography>
        </div>
        <ErrorNotice error={error} />
        <SchemaForm schema={loginBodySchema} onSubmit={body => mutate(body)}>
          <TextInput source="email" type="email" autoComplete="username" autoFocus />
          <SecretInput source="password" autoComplete="current-password" />
          <Button type="submit" variant="contained" fullWidth loading={isPending} sx={{mt: 1}}>
            {t('signIn.action')}
          </Button>
        </SchemaForm>
        {children && <Stack sx={{alignItems: 'center'}}>{children}</Stack>}
      </Card>
    </Stack>
  );
};
