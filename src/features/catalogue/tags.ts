import {CONCERN_TAGS, SKIN_TYPE_TAGS} from '@patli/domain';
import {useTranslation} from 'react-i18next';
import {capitalise} from '../localisation/useFormat';

export const SKIN_TAGS = {...SKIN_TYPE_TAGS, ...CONCERN_TAGS};
export type SkinTagName = keyof typeof SKIN_TAGS;

export const skinTagName = (tag: string): SkinTagName | undefined =>
  (Object.keys(SKIN_TAGS) as SkinTagName[]).find(name => SKIN_TAGS[name] === tag);

/** Skin types and concerns are translated. Any other tag is the shop's own word. */
export const useTagLabel = (): ((tag: string) => string) => {
  const {t} = useTranslation('search');
  return tag => {
    const name = skinTagName(tag);
    return name ? t(`tags.${name}`) : capitalise(tag);
  };
};
