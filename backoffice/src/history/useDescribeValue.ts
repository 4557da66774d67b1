import {formatPhone, type OpeningHours} from '@patli/domain';
import {useBranches} from '../api/queries';
import {describeHours} from '../i18n/describeHours';
import {isMessageKey} from '../i18n/messages';
import {useFormat} from '../i18n/useFormat';
import {useText} from '../i18n/useText';

/** Words the value of any recorded field as the pages show it. */
export const useDescribeValue = (): ((field: string, value: unknown) => string) => {
  const t = useText();
  const format = useFormat();
  const branches = useBranches();

  return (field, value) => {
    if (value == null || String(value) === '') return '—';
    if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
    if (typeof value === 'number')
      return field.endsWith('Cents') ? format.money(value) : format.number(value);
    if (Array.isArray(value)) {
      return field === 'imageUrls'
        ? t('products.photoCount', {smart_count: value.length})
        : value.join(', ');
    }
    if (field === 'hours') return describeHours(value as OpeningHours, t).join('; ');

    const text = String(value);
    const choice = `choices.${field}.${text}`;
    if (isMessageKey(choice)) return t(choice);
    if (field === 'branchId') return branches.find(({id}) => id === text)?.name ?? '—';
    if (['startsAt', 'endsAt', 'from', 'to'].includes(field)) return format.date(text, 'withYear');
    if (['validFrom', 'validTo', 'start', 'end'].includes(field)) return format.dayAndTime(text);
    return ['phone', 'supportPhone'].includes(field) ? formatPhone(text) : text;
  };
};
