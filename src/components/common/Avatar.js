import {useState} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useServices} from '../../hooks/useServices';
import {colors, radii} from '../../styles/theme';

// A round photo. Shows its children when there is no photo or the file is missing.
export default function Avatar({
  photoUri,
  size,
  backgroundColor = colors.accentTint,
  children,
}) {
  const {photoStore} = useServices();
  const [failedPhotoUri, setFailedPhotoUri] = useState(null);
  const dimensions = {width: size, height: size};
  return (
    <View aria-hidden style={[styles.circle, dimensions, {backgroundColor}]}>
      {photoUri && photoUri !== failedPhotoUri ? (
        <Image
          testID="photo"
          source={{uri: photoStore.resolvePhotoUri(photoUri)}}
          onError={() => setFailedPhotoUri(photoUri)}
          style={dimensions}
        />
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.round,
  },
});
