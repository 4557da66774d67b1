import type {CardFormMessage} from '@patli/domain/api';

/** A processor's page may post other things too. */
export const readCardFormMessage = (text: string): CardFormMessage | null => {
  try {
    const {type, cardToken} = JSON.parse(text);
    if (type === 'cancel') return {type};
    return type === 'token' && typeof cardToken === 'string' ? {type, cardToken} : null;
  } catch {
    return null;
  }
};
