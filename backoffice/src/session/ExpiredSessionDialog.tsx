import {Dialog} from '@mui/material';
import type {LoginBody} from '@patli/domain/api';
import type {ReactNode} from 'react';
import {queryClient} from '../api/queries';
import {useText} from '../i18n/useText';
import {signIn} from './authProvider';
import {useIsExpired} from './sessionStore';
import {SignInPanel} from './SignInPanel';

const renew = async (body: LoginBody): Promise<void> => {
  await signIn(body);
  void queryClient.invalidateQueries();
};

export const ExpiredSessionDialog = (): ReactNode => {
  const t = useText();
  return (
    <Dialog
      fullScreen
      open={useIsExpired()}
      slotProps={{paper: {'aria-label': t('signIn.expired')}}}>
      <SignInPanel title="signIn.expired" text="signIn.expiredText" onSubmit={renew} />
    </Dialog>
  );
};
