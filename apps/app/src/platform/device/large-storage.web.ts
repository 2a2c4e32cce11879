export { default as largeStorage } from '@react-native-async-storage/async-storage';
