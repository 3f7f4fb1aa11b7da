import Button from './Button';

/** One option of a group. Pass role="checkbox" where several can be selected. */
const Chip = ({isSelected, ...buttonProps}) => (
  <Button
    role="radio"
    aria-checked={isSelected}
    variant={isSelected ? 'tonal' : 'secondary'}
    isCompact
    {...buttonProps}
  />
);

export default Chip;
