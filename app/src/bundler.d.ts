/** Expo replaces `EXPO_PUBLIC_` variables with their values at build time. */
declare const process: { env: { EXPO_PUBLIC_API_URL?: string } };

declare module '*.woff2' {
  const url: string;
  export default url;
}
