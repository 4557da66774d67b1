import {CONCERN_TAGS, SKIN_TYPE_TAGS} from '@patli/domain';
import {useTranslation} from 'react-i18next';
import {capitalise} from '../localisation/useFormat';

export const SKIN_TAGS = {...SKIN_TYPE_TAGS, ...CONCERN_TAGS};
export type SkinTagName = keyof typeof SKIN_TAGS;

const COMMON_TAGS = {
  pain: 'dolor',
  fever: 'fiebre',
  inflammation: 'inflamación',
  headache: 'dolor de cabeza',
  allergy: 'alergia',
  cramps: 'cólicos',
  cold: 'gripa',
  cough: 'tos',
  throat: 'garganta',
  digestion: 'digestión',
  diabetes: 'diabetes',
  bloodPressure: 'presión alta',
  sleep: 'dormir',
  energy: 'energía',
  immunity: 'defensas',
  pregnancy: 'embarazo',
  children: 'niños',
  nappies: 'pañal',
  bath: 'baño',
  milk: 'leche',
  firstAid: 'curación',
  teeth: 'dientes',
};

export const SYMPTOM_TAGS = [
  COMMON_TAGS.fever,
  COMMON_TAGS.pain,
  COMMON_TAGS.cold,
  COMMON_TAGS.cough,
  COMMON_TAGS.allergy,
  COMMON_TAGS.headache,
  COMMON_TAGS.cramps,
];

const TRANSLATED_TAGS = {...SKIN_TAGS, ...COMMON_TAGS};
type TagKey = keyof typeof TRANSLATED_TAGS;

/** Returns the translation key of `tag`, if it has one. */
export const findTagKey = (tag: string): TagKey | undefined =>
  (Object.keys(TRANSLATED_TAGS) as TagKey[]).find(key => TRANSLATED_TAGS[key] === tag);

/** A tag with no translation is labelled with the operator's own text. */
export const useTagLabel = (): ((tag: string) => string) => {
  const {t} = useTranslation('search');
  return tag => {
    const key = findTagKey(tag);
    return key ? t(`tags.${key}`) : capitalise(tag);
  };
};
