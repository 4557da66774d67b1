import {createRoot} from 'react-dom/client';
import type {IdentityProvider} from '../../src/shared/native/deviceServices';
import {issueIdentity, PROVIDER_NAMES, type TestIdentity} from './issueIdentity';
import {SystemDialog, SystemField} from './SystemDialog';

const askForAccount = async (title: string): Promise<FormData | null> => {
  const host = document.body.appendChild(document.createElement('div'));
  const root = createRoot(host);
  const form = await new Promise<FormData | null>(resolve =>
    root.render(
      <SystemDialog title={title} onSubmit={resolve} onCancel={() => resolve(null)}>
        <SystemField label="E-mail" name="email" type="email" required />
        <SystemField label="Name" name="name" />
        <label>
          <input name="verified" type="checkbox" defaultChecked /> Verified address
        </label>
      </SystemDialog>,
    ),
  );
  root.unmount();
  host.remove();
  return form;
};

export const createAccountChooser = (
  apiUrl: string,
  provider: TestIdentity['provider'],
): IdentityProvider => ({
  signIn: async () => {
    const form = await askForAccount(`${PROVIDER_NAMES[provider]} test account`);
    if (!form) return null;
    return issueIdentity(apiUrl, {
      provider,
      email: String(form.get('email')),
      name: String(form.get('name')) || undefined,
      emailVerified: form.has('verified'),
    });
  },
});
