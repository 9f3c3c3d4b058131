import ListSkeleton from '../../components/ListSkeleton';
import Skeleton from '../../components/Skeleton';
import { radii } from '../../theme/layout';

export default function HomeSkeleton() {
  return (
    <>
      <Skeleton height={186} radius={radii.heroPanel} />
      <Skeleton height={84} radius={radii.card} />
      <Skeleton height={76} radius={radii.card} />
      <ListSkeleton hasHeading />
    </>
  );
}
