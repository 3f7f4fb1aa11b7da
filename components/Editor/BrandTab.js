import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';

import {LOGO_SIZE_PX} from '../../constants/brandMark';
import {formatPercent} from '../../tools/editing/labels';
import {listLogoPositionOptions} from '../../tools/editing/sampleOptions';
import {updateLogo} from '../../tools/timeline/edit';
import Button from '../common/Button';
import {useEditor} from './EditorContext';
import EditSlider from './EditSlider';
import Hint from './Hint';
import SamplePicker from './SamplePicker';
import TabBody from './TabBody';

const BrandTab = ({brand, composition}) => {
  const navigation = useNavigation();
  const {applyChange} = useEditor();
  const options = useMemo(() => listLogoPositionOptions(brand), [brand]);
  const {position, sizePx} = composition.edit.logo;
  return (
    <TabBody>
      <Hint
        text={
          brand.logo
            ? 'Your logo is on every frame.'
            : 'Without a logo, your name is on every frame.'
        }
      />
      <SamplePicker
        label="Logo position"
        options={options}
        selectedId={position}
        brand={brand}
        onSelect={id =>
          applyChange(({edit}) => updateLogo(edit, {position: id}))
        }
      />
      <EditSlider
        label="Logo size"
        title="Size"
        value={sizePx}
        valueText={formatPercent(sizePx / LOGO_SIZE_PX.default)}
        limits={LOGO_SIZE_PX}
        step={5}
        operation={({edit}, value) => updateLogo(edit, {sizePx: value})}
      />
      <Button
        title="Edit logo, colours and fonts"
        icon="color-palette-outline"
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate('BrandSetup')}
      />
    </TabBody>
  );
};

export default BrandTab;
