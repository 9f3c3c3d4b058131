import { radii } from '../theme/layout';
import ListSkeleton from './ListSkeleton';
import Skeleton from './Skeleton';

/** The outline of a screen that has a HeroPanel, a chart and a list. */
export default function ReportSkeleton() {
  return (
    <ListSkeleton>
      <Skeleton height={160} radius={radii.heroPanel} />
      <Skeleton height={170} radius={radii.card} />
    </ListSkeleton>
  );
}
