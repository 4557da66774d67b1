import {Fragment, type ReactNode} from 'react';
import {radius, size} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {Bone, Shimmer} from '../../shared/ui/Skeleton';

const LABEL_WIDTHS = [96, 48, 112, 72, 128];

export const FormSkeleton = (): ReactNode => (
  <Shimmer>
    <Card attached>
      {LABEL_WIDTHS.map(width => (
        <Fragment key={width}>
          <Bone width={width} />
          <Bone height={size.control} radius={radius.control} />
        </Fragment>
      ))}
    </Card>
  </Shimmer>
);
