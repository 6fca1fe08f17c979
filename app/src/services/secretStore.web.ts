export { default as secretStore } from '@react-native-async-storage/async-storage';
