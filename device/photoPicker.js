import * as ImagePicker from 'expo-image-picker';

/** Opens the system gallery picker, which needs no permission request on either platform. */
export async function pickPhoto() {
  const result = await ImagePicker.launchImageLibraryAsync({ mediaTypes: 'images', quality: 0.8 });
  return result.canceled ? null : result.assets[0].uri;
}
