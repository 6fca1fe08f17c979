declare module '*.svg' {
  /** Metro's number for a bundled asset. */
  const asset: number;
  export default asset;
}
