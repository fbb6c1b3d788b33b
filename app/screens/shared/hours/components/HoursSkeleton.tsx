import { ListSkeleton, Skeleton } from '../../../../components/Skeleton';

export function HoursSkeleton() {
  return (
    <>
      <Skeleton className="h-44 rounded-[20px]" />
      <ListSkeleton />
    </>
  );
}
