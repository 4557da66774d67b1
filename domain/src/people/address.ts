type StreetParts = {street: string; extNo: string; intNo: string | null; neighbourhood: string};
type TownParts = {postcode: string; city: string; state: string};

// "3" or "B-12" needs a word in front; "Depto. 3" or "Piso 2" has its own.
const interior = (intNo: string): string => (/[a-z]{3}/i.test(intNo) ? intNo : `int. ${intNo}`);

/** "Colima 214, int. 3, Roma Norte" */
export const formatStreetLine = ({street, extNo, intNo, neighbourhood}: StreetParts): string =>
  [`${street} ${extNo}`, ...(intNo ? [interior(intNo)] : []), neighbourhood].join(', ');

/** "44100 Guadalajara, Jalisco" */
export const formatTownLine = ({postcode, city, state}: TownParts): string =>
  city === state ? `${postcode} ${city}` : `${postcode} ${city}, ${state}`;
