import Screen from './common/Screen';

const SchedulePost = () => <Screen />;

export default SchedulePost;
