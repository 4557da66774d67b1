/** What the phone's system would draw: it follows light and dark, and takes nothing from the app's theme. */
export const SYSTEM_PANEL = {
  boxSizing: 'border-box',
  border: '0',
  borderRadius: '20px',
  colorScheme: 'light dark',
  background: 'light-dark(#f9f9fb, #2c2c30)',
  color: 'light-dark(#1c1c1e, #f5f5f7)',
  boxShadow: '0 6px 24px #00000040',
  font: '15px/1.3 system-ui, sans-serif',
} as const;
