import type {Language} from '@patli/domain';
import {useLocaleState, useTranslate} from 'react-admin';
import type {MessageKey} from './messages';

/** `smart_count` picks between the singular and the plural. */
export type Translate = (
  key: MessageKey,
  values?: Record<string, string | number | undefined>,
) => string;

export const useText = (): Translate => useTranslate();

export const useLanguage = (): Language => useLocaleState()[0] as Language;
