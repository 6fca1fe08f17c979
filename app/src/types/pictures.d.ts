declare module '*.png' {
  const asset: import('react-native').ImageRequireSource;
  export default asset;
}
