import Screen from './common/Screen';

const TakeReview = () => <Screen />;

export default TakeReview;
