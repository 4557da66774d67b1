export const CATALOGUE_ENTITIES = [];
