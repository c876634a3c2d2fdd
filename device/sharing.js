import { Share } from 'react-native';

export const sharing = {
  shareText: (text) => Share.share({ message: text }),
};
