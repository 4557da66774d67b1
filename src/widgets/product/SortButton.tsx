import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../shared/ui/IconButton';
import {OptionCard} from '../../shared/ui/OptionCard';
import {Sheet} from '../../shared/ui/Sheet';

type SortButtonProps<Value> = {
  /** The first is the usual order. */
  options: readonly {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Leads a row of chips, and is filled like one while the order is not the usual. */
export const SortButton = <Value extends string>({
  options,
  value,
  onChange,
}: SortButtonProps<Value>): ReactNode => {
  const {t} = useTranslation('catalogue');
  const [isOpen, setOpen] = useState(false);
  const isUsual = value === options[0]?.value;
  return (
    <>
      <IconButton
        glyph={ArrowUpDown}
        iconSize={19}
        label={t('sortBy')}
        color={isUsual ? 'text' : 'surface'}
        ground={isUsual ? 'surface' : 'text'}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={isOpen} title={t('sortBy')} onClose={() => setOpen(false)}>
        {options.map(option => (
          <OptionCard
            key={option.value}
            title={option.label}
            selected={option.value === value}
            onPress={() => {
              setOpen(false);
              onChange(option.value);
            }}
          />
        ))}
      </Sheet>
    </>
  );
};
