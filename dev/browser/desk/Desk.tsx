import {type ReactNode, useState} from 'react';
import logins from '../../accounts.json';
import {previewSettings} from '../previewSettings';
import {OpenOrders} from './OpenOrders';

const WIDTHS = [320, 390, 430];
const TEXT_SCALES = [1, 1.5, 2];
const backOfficeUrl: string | undefined = import.meta.env.VITE_BACK_OFFICE_URL;

/** The app in a phone's frame, beside what it takes to try it alone. */
export const Desk = (): ReactNode => {
  const [width, setWidth] = useState(390);
  const [textScale, setTextScale] = useState(previewSettings.textScale);
  const query = new URLSearchParams({
    api: previewSettings.apiUrl,
    textScale: `${textScale}`,
    notch: '',
  });
  return (
    <main className="desk">
      <div className="phone">
        <iframe title="Patli" src={`?${query}`} width={width} />
      </div>
      <aside>
        <h1>Patli preview</h1>
        <p>
          The phone app, on the real server with a sample shop.{' '}
          {backOfficeUrl && (
            <a href={backOfficeUrl} target="_blank">
              Open the back office
            </a>
          )}
        </p>
        <OpenOrders />
        <section>
          <h2>Test logins</h2>
          {logins.map(({role, email, password, member}) => (
            <div key={email} className="row">
              <span>{member ? 'club member' : role}</span>
              <div>
                <code>{email}</code>
                <code>{password}</code>
              </div>
            </div>
          ))}
        </section>
        <section>
          <h2>Phone</h2>
          <div className="row">
            <span>Width</span>
            {WIDTHS.map(value => (
              <button key={value} aria-pressed={value === width} onClick={() => setWidth(value)}>
                {value}
              </button>
            ))}
          </div>
          <div className="row">
            <span>Text size</span>
            {TEXT_SCALES.map(value => (
              <button
                key={value}
                aria-pressed={value === textScale}
                onClick={() => setTextScale(value)}>
                {value * 100}%
              </button>
            ))}
          </div>
        </section>
      </aside>
    </main>
  );
};
