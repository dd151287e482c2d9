import { Platform } from 'react-native';

export const IS_ANDROID = Platform.OS === 'android';
export const IS_BROWSER = Platform.OS === 'web';
