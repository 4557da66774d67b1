import {SYSTEM_PANEL} from './systemLook';

const SHOWN_MS = 4000;

type Banner = {testId: string; title: string; body: string; onTap: () => void};

/** After a few seconds it stays in the page, hidden, as a notification stays in a phone's tray. */
export const showBanner = ({testId, title, body, onTap}: Banner): HTMLElement => {
  const heading = Object.assign(document.createElement('strong'), {textContent: title});
  const banner = document.createElement('button');
  banner.dataset.testid = testId;
  banner.append(heading, document.createElement('br'), body);
  Object.assign(banner.style, SYSTEM_PANEL, {
    position: 'fixed',
    zIndex: '10000',
    // Narrower than the screen, so that the header's buttons stay within reach.
    inset: '4px 64px auto',
    width: 'calc(100% - 128px)',
    padding: '8px 14px',
    fontSize: '13px',
    textAlign: 'start',
    whiteSpace: 'nowrap',
    overflow: 'hidden',
    textOverflow: 'ellipsis',
    cursor: 'pointer',
  });
  const hide = (): void => {
    banner.hidden = true;
  };
  banner.addEventListener('click', hide);
  banner.addEventListener('click', onTap);
  setTimeout(hide, SHOWN_MS);
  document.body.append(banner);
  return banner;
};
