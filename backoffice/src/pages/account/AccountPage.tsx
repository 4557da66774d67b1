import {Button} from '@mui/material';
import {MIN_PASSWORD_LENGTH} from '@patli/domain';
import {type ChangePasswordBody, changePasswordBodySchema, type User} from '@patli/domain/api';
import {useQuery} from '@tanstack/react-query';
import {LogOut} from 'lucide-react';
import {type ReactNode, useState} from 'react';
import {useLogout, useNotify} from 'react-admin';
import {hasErrorCode} from '../../api/apiError';
import {request} from '../../api/http';
import {Fields} from '../../forms/FormParts';
import {SchemaForm} from '../../forms/SchemaForm';
import {SecretInput} from '../../forms/SecretInput';
import {LanguageChoice} from '../../i18n/LanguageChoice';
import {useText} from '../../i18n/useText';
import {Columns, Page} from '../../ui/Page';
import {Panel} from '../../ui/Panel';

export const AccountPage = (): ReactNode => {
  const t = useText();
  const notify = useNotify();
  const logout = useLogout();
  const me = useQuery({queryKey: ['me'], queryFn: () => request<User>('GET', '/me')});
  const [changes, setChanges] = useState(0);

  const changePassword = async (body: ChangePasswordBody): Promise<object | undefined> => {
    try {
      await request('POST', '/me/password', {body});
    } catch (error) {
      if (hasErrorCode(error, 'wrong_password')) return {currentPassword: error.message};
      throw error;
    }
    setChanges(changes + 1);
    notify(t('account.passwordChanged'));
  };

  return (
    <Page
      title={t('account.title')}
      subtitle={me.data?.email}
      actions={
        <Button
          variant="outlined"
          startIcon={<LogOut />}
          onClick={() => logout({}, undefined, false)}>
          {t('account.signOut')}
        </Button>
      }>
      <Columns
        aside={
          <Panel title={t('account.language')}>
            <LanguageChoice />
          </Panel>
        }>
        <SchemaForm key={changes} schema={changePasswordBodySchema} onSubmit={changePassword}>
          <Fields title="fields.password">
            <SecretInput source="currentPassword" autoComplete="current-password" />
            <SecretInput
              source="newPassword"
              autoComplete="new-password"
              helperText={t('form.tooShort', {limit: MIN_PASSWORD_LENGTH})}
            />
            <Button type="submit" variant="contained">
              {t('account.changePassword')}
            </Button>
          </Fields>
        </SchemaForm>
      </Columns>
    </Page>
  );
};
