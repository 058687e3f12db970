import {launchImageLibrary} from 'react-native-image-picker';

const LONGEST_SIDE = 1280;

// Gives null when cancelled, else {body, type}. The body is an ArrayBuffer,
// which axios and React Native's networking both send as raw bytes.
export async function pickPhoto() {
  const {didCancel, errorCode, errorMessage, assets} = await launchImageLibrary(
    {
      mediaType: 'photo',
      selectionLimit: 1,
      maxWidth: LONGEST_SIDE,
      maxHeight: LONGEST_SIDE,
      quality: 0.8,
      assetRepresentationMode: 'compatible',
    },
  );
  if (didCancel) {
    return null;
  }
  if (errorCode) {
    throw Object.assign(new Error(errorMessage), {code: errorCode});
  }
  const [{uri, type}] = assets;
  const file = await fetch(uri);
  return {
    body: await file.arrayBuffer(),
    // iOS calls a JPEG image/jpg, which is not a media type.
    type: type === 'image/jpg' ? 'image/jpeg' : type,
  };
}
