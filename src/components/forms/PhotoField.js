import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {usePhotoPicker} from '../../hooks/usePhotoPicker';
import {spacing} from '../../styles/theme';
import Avatar from '../common/Avatar';
import Chip from '../common/Chip';
import ChipGroup from '../common/ChipGroup';
import Icon from '../common/Icon';
import Field from './Field';

export default function PhotoField({form, placeholderIcon}) {
  const {field} = useController({control: form.control, name: 'photoUri'});
  const {pickFromSource, message} = usePhotoPicker(field.onChange);
  return (
    <Field error={message}>
      <View style={styles.photo}>
        <Avatar photoUri={field.value} size={104}>
          <Icon name={placeholderIcon} size={44} />
        </Avatar>
      </View>
      <ChipGroup style={styles.actions}>
        <Chip
          icon="camera"
          label="Take photo"
          onPress={() => pickFromSource('camera')}
        />
        <Chip
          icon="image"
          label="Choose photo"
          onPress={() => pickFromSource('library')}
        />
        {field.value && (
          <Chip
            icon="close"
            label="Remove photo"
            onPress={() => field.onChange(null)}
          />
        )}
      </ChipGroup>
    </Field>
  );
}

const styles = StyleSheet.create({
  photo: {alignItems: 'center', marginBottom: spacing.tight},
  actions: {justifyContent: 'center'},
});
