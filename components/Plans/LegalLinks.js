import {StyleSheet, View} from 'react-native';

import {useCatalog} from '../../tools/api/credits';
import {useServices} from '../../tools/ServicesContext';
import Button from '../common/Button';

const LegalLinks = ({style}) => {
  const {links} = useServices();
  const catalog = useCatalog().data;
  const pages = [
    {title: 'Terms', url: catalog?.termsUrl},
    {title: 'Privacy', url: catalog?.privacyUrl},
  ].filter(page => page.url);
  return (
    pages.length > 0 && (
      <View style={[styles.row, style]}>
        {pages.map(({title, url}) => (
          <Button
            key={title}
            role="link"
            title={title}
            variant="plain"
            isCompact
            onPress={() => links.openUrl(url)}
          />
        ))}
      </View>
    )
  );
};

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'center'},
});

export default LegalLinks;
