export const formWith = (content, fields = {}) => {
  const form = new FormData();
  form.set('file', new Blob([content]), 'upload');
  for (const [name, value] of Object.entries(fields)) form.set(name, String(value));
  return form;
};
