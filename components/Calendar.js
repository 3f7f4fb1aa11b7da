import Screen from './common/Screen';

const Calendar = () => <Screen />;

export default Calendar;
