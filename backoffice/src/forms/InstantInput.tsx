import {instantInZone, MINUTE_MS, SHOP_TIME_ZONE} from '@patli/domain';
import {formatInTimeZone} from 'date-fns-tz/formatInTimeZone';
import type {ReactNode} from 'react';
import {TextInput, type TextInputProps} from 'react-admin';
import {useWatch} from 'react-hook-form';
import {useFormat} from '../i18n/useFormat';
import {useText} from '../i18n/useText';
import {joinFacts} from '../ui/Lines';

type InstantInputProps = TextInputProps & {isEnd?: boolean};

const SHOP_CLOCK = /^(2\d{3}-\d\d-\d\d)T(\d\d:\d\d)$/;

/** An end includes the whole of its minute. A year still being typed passes through unchanged. */
export const shopInstant = (text: string, isEnd = false): string => {
  const [, date, clock] = SHOP_CLOCK.exec(text) ?? [];
  if (!date || !clock) return text;
  return new Date(instantInZone(date, clock) + (isEnd ? MINUTE_MS - 1 : 0)).toISOString();
};

/** A date and time on the shop's clock. react-admin's own input uses the browser's. */
export const InstantInput = ({isEnd, ...props}: InstantInputProps): ReactNode => {
  const t = useText();
  const {day} = useFormat();
  const currentValue: string | null = useWatch({name: props.source});
  return (
    <TextInput
      {...props}
      type="datetime-local"
      helperText={joinFacts(currentValue?.endsWith('Z') && day(currentValue), t('form.shopTime'))}
      format={value =>
        value?.endsWith('Z')
          ? formatInTimeZone(value, SHOP_TIME_ZONE, "yyyy-MM-dd'T'HH:mm")
          : (value ?? '')
      }
      parse={text => shopInstant(text, isEnd)}
    />
  );
};
