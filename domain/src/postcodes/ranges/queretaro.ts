import type {RangesByState} from './range.ts';

export const QUERETARO = {
  Querétaro: [
    ['76000', 'Querétaro', 20.58, -100.39, '76299'],
    ['76100', 'Querétaro', 20.62, -100.42, '76299'],
    ['76200', 'Querétaro', 20.71, -100.44, '76239'],
    ['76240', 'El Marqués', 20.65, -100.28],
    ['76270', 'Colón', 20.78, -100.05],
    ['76300', 'Pinal de Amoles', 21.13, -99.63],
    ['76340', 'Jalpan', 21.22, -99.47],
    ['76400', 'Arroyo Seco', 21.55, -99.69],
    ['76450', 'Peñamiller', 21.05, -99.82],
    ['76500', 'Cadereyta', 20.7, -99.82],
    ['76600', 'Tolimán', 20.91, -99.93],
    ['76650', 'Ezequiel Montes', 20.66, -99.9],
    ['76700', 'Pedro Escobedo', 20.5, -100.14],
    ['76750', 'Tequisquiapan', 20.52, -99.89],
    ['76800', 'San Juan del Río', 20.39, -100, '76849'],
    ['76850', 'Amealco', 20.19, -100.14],
    ['76900', 'Corregidora', 20.54, -100.44, '76929'],
    ['76950', 'Huimilpan', 20.37, -100.28],
  ],
} satisfies RangesByState;
