import Constants from 'expo-constants';
import { uuid } from 'expo-modules-core';
import { Linking } from 'react-native';

export const system = {
  appVersion: Constants.expoConfig.version,
  createUuid: () => uuid.v4(),
  openSettings: () => Linking.openSettings(),
};
