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
  /** Tags, which wrap under the name. */
  children?: ReactNode;
};

export const ProductLabel = ({of, to, children}: ProductLabelProps): ReactNode => {
  const [name, ...facts] =
    'name' in of
      ? [of.name, of.sku, of.presentation]
      : [of.productName, of.productSku, of.productPresentation];
  return (
    <Row gap={1.5}>
      <IconBadge icon={Pill} hue="blue" size={48} picture={of.thumbnailUrl} />
      <Row wrap sx={{minWidth: 0, rowGap: 0.5}}>
        <Lines main={name} detail={joinFacts(...facts)} to={to} />
        {children}
      </Row>
    </Row>
  );
};
