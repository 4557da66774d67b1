import {Pill} from 'lucide-react';
import type {ReactNode} from 'react';
import {IconBadge} from './IconBadge';
import {joinFacts, Lines} from './Lines';
import {Row} from './Row';

type Product = {name: string; sku: string; presentation: string};
type ProductReference = {productName: string; productSku: string; productPresentation: string};
type ProductLabelProps = {
  of: (Product | ProductReference) & {thumbnailUrl: string | null};
  to: string;
};

export const ProductLabel = ({of, to}: ProductLabelProps): ReactNode => {
  const [name, ...facts] =
    'name' in of
      ? [of.name, of.sku, of.presentation]
      : [of.productName, of.productSku, of.productPresentation];
  return (
    <Row gap={1.5}>
      <IconBadge icon={Pill} hue="blue" size={48} picture={of.thumbnailUrl} />
      <Lines main={name} detail={joinFacts(...facts)} to={to} />
    </Row>
  );
};
