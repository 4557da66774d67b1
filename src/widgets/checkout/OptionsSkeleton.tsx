import type {ReactNode} from 'react';
import {radius} from '../../shared/theme/metrics';
import {Card} from '../../shared/ui/Card';
import {Bone, Shimmer} from '../../shared/ui/Skeleton';

export const OptionsSkeleton = (): ReactNode => (
  <Shimmer>
    <Card attached>
      {[0, 1, 2].map(row => (
        <Bone key={row} height={64} radius={radius.control} />
      ))}
    </Card>
  </Shimmer>
);
