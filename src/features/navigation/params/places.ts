export type PlacesParams = {
  Club: undefined;
  Branches: undefined;
  Help: undefined;
  Consultation: undefined;
};
