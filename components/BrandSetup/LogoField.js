import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';

import {radii, spacing} from '../../constants/theme';
import AppText from '../common/AppText';
import BrandAvatar from '../common/BrandAvatar';
import Button from '../common/Button';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import FieldGroup from './FieldGroup';

const LogoField = ({control, brand, logoImport}) => {
  const {value: logo, onChange} = useController({control, name: 'logo'}).field;
  const {startImport, isImporting, importSheet} = logoImport;
  return (
    <FieldGroup label="Logo">
      <Card style={styles.row}>
        <BrandAvatar brand={brand} size={32} />
        <AppText
          color={logo ? 'text' : 'textMuted'}
          numberOfLines={1}
          style={styles.fileName}>
          {logo ? (logo.fileName ?? 'Your logo') : 'No logo yet'}
        </AppText>
        {logo && (
          <IconButton
            icon="trash-outline"
            label="Remove logo"
            size={20}
            color="textMuted"
            onPress={() => onChange(null)}
          />
        )}
        <Button
          title={logo ? 'Change' : 'Add logo'}
          variant="plain"
          isLoading={isImporting}
          onPress={() => startImport()}
        />
      </Card>
      {importSheet}
    </FieldGroup>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingLeft: spacing.md,
    borderRadius: radii.input,
  },
  fileName: {flex: 1, marginLeft: spacing.md},
});

export default LogoField;
