import {CssBaseline} from '@mui/material';
import type {ReactNode} from 'react';
import {useLogin} from 'react-admin';
import {LanguageChoice} from '../i18n/LanguageChoice';
import {SignInPanel} from './SignInPanel';

export const SignInPage = (): ReactNode => {
  const login = useLogin();
  return (
    <main>
      <CssBaseline enableColorScheme />
      <SignInPanel title="signIn.title" text="signIn.text" onSubmit={body => login(body)}>
        <LanguageChoice />
      </SignInPanel>
    </main>
  );
};
