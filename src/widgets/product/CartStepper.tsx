import {MAX_LINE_QTY} from '@patli/domain';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Stepper} from '../../shared/ui/Stepper';

type CartStepperProps = {name: string; qty: number; onChange: (qty: number) => void};

/** Edits a product's quantity in the cart. The step down from 1 removes it. */
export const CartStepper = ({name, qty, onChange}: CartStepperProps): ReactNode => {
  const {t} = useTranslation('catalogue');
  return (
    <Stepper
      value={qty}
      max={MAX_LINE_QTY}
      onChange={onChange}
      labels={{less: t('less', {name}), more: t('more', {name}), remove: t('remove', {name})}}
    />
  );
};
