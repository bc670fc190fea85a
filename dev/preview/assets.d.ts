// In a browser bundle, Metro resolves these assets to their URLs.
declare module '*.wasm' {
  const url: string;
  export default url;
}

declare module '*.woff2' {
  const url: string;
  export default url;
}
