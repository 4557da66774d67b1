/** A deleted record as an audited change: every field goes to null. */
export const deletionOf = (before: object): {action: string; before: object; after: object} => ({
  action: 'delete',
  before,
  after: Object.fromEntries(Object.keys(before).map(field => [field, null])),
});
