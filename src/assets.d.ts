/** Metro turns an imported asset into a reference that `Image` and `expo-font` accept. */
declare module '*.png' {
  const assetReference: number;
  export default assetReference;
}
