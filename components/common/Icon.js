import Ionicons from '@expo/vector-icons/Ionicons';

import {colors} from '../../constants/theme';

/** Screen readers skip icons: the surrounding control carries the label. */
const Icon = ({name, size = 22, color = 'text', style}) => (
  <Ionicons
    aria-hidden
    name={name}
    size={size}
    color={colors[color]}
    style={style}
  />
);

export default Icon;
