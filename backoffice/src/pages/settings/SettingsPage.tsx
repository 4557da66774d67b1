import {formatPhone} from '@patli/domain';
import {type ShopDetails, shopDetailsSchema} from '@patli/domain/api';
import {useQuery} from '@tanstack/react-query';
import {type ReactNode, useState} from 'react';
import {TextInput, useNotify} from 'react-admin';
import {patchChanges} from '../../api/dataProvider';
import {request} from '../../api/http';
import {reload} from '../../api/queries';
import {Fields, SaveBar, WIDE} from '../../forms/FormParts';
import {SchemaForm} from '../../forms/SchemaForm';
import {ChangeHistory} from '../../history/ChangeHistory';
import {useText} from '../../i18n/useText';
import {Loaded} from '../../ui/Loaded';
import {Columns, Page} from '../../ui/Page';
import {Panel} from '../../ui/Panel';

const PATH = '/admin/settings';

export const SettingsPage = (): ReactNode => {
  const t = useText();
  const notify = useNotify();
  const [saves, setSaves] = useState(0);
  const query = useQuery({
    queryKey: ['settings'],
    queryFn: () => request<ShopDetails>('GET', PATH),
  });
  const save = async (details: ShopDetails): Promise<void> => {
    await patchChanges(PATH, query.data!, details);
    await Promise.all([reload('settings'), reload('audit')]);
    setSaves(saves + 1);
    notify('ra.notification.updated');
  };

  return (
    <Page title={t('settings.title')} subtitle={t('settings.about')}>
      <Columns
        aside={
          <Panel title={t('history.title')}>
            <ChangeHistory subject="settings" />
          </Panel>
        }>
        <Loaded query={query}>
          {details => (
            <SchemaForm
              key={saves}
              schema={shopDetailsSchema}
              defaultValues={details}
              onSubmit={save}
              warnWhenUnsavedChanges>
              <Fields title="settings.contacts">
                <TextInput
                  source="supportPhone"
                  type="tel"
                  format={phone => formatPhone(phone ?? '')}
                />
                <TextInput source="suggestionsEmail" type="email" />
                <TextInput source="consultationUrl" type="url" {...WIDE} />
              </Fields>
              <Fields title="settings.seller">
                <TextInput source="sellerName" {...WIDE} />
                <TextInput source="sellerAddress" {...WIDE} />
                <TextInput source="sellerTaxId" />
                <TextInput source="privacyEmail" type="email" />
                <TextInput source="sanitaryLicence" {...WIDE} />
              </Fields>
              <SaveBar />
            </SchemaForm>
          )}
        </Loaded>
      </Columns>
    </Page>
  );
};
