import {format, parse} from 'date-fns';

const TIME_FORMAT = 'HH:mm';
const INPUT_STYLE = {colorScheme: 'dark', fontSize: 28, padding: 12};

const InlinePicker = ({value, onValueChange}) => (
  <input
    type="time"
    aria-label="Time of day"
    style={INPUT_STYLE}
    defaultValue={format(value, TIME_FORMAT)}
    onChange={event =>
      event.target.value &&
      onValueChange(event, parse(event.target.value, TIME_FORMAT, value))
    }
  />
);

export const datePicker = {InlinePicker};
