// A browser has no keychain. The site's own storage is the most private that it offers.
export { default as secureStorage } from '@react-native-async-storage/async-storage';
