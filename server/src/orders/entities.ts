export const SALES_ENTITIES = [];
