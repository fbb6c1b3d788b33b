import { ListSkeleton, Skeleton } from '../../../../components/Skeleton';

export function FinanceSkeleton() {
  return (
    <>
      <Skeleton className="h-36 rounded-[20px]" />
      <ListSkeleton rowCount={3} />
    </>
  );
}
