import FileText from 'lucide-react-native/icons/file-text';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../shared/ui/Notice';

export const PrescriptionNotice = (): ReactNode => {
  const {t} = useTranslation('cart');
  return <Notice tone="warning" icon={FileText} text={t('prescription')} />;
};
