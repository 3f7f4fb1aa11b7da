import {useShoot} from '../tools/shoots/useShoot';
import ErrorState from './common/ErrorState';
import Screen from './common/Screen';
import TopBar from './common/TopBar';
import PlanContent from './ShootPlan/PlanContent';
import PlanSkeleton from './ShootPlan/PlanSkeleton';

const ShootPlan = ({route}) => {
  const {shoot, query} = useShoot(route.params.shootId);
  return (
    <Screen>
      {shoot ? (
        <PlanContent key={shoot.id} shoot={shoot} query={query} />
      ) : (
        <>
          <TopBar title="Shoot plan" />
          {query.isError ? <ErrorState query={query} /> : <PlanSkeleton />}
        </>
      )}
    </Screen>
  );
};

export default ShootPlan;
