const params = new URLSearchParams(location.search);

export const previewSettings = {
  apiUrl: params.get('api') ?? import.meta.env.VITE_API_URL ?? 'http://localhost:3000',
  /** The system's text size does not reach a browser. */
  textScale: Number(params.get('textScale')) || 1,
  /** Leaves room for a phone's status bar and home bar. */
  hasNotch: params.has('notch'),
};
