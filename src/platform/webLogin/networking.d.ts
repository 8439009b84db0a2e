import 'react-native';

// React Native exports `Networking`, but its default type definitions omit it.
declare module 'react-native' {
  export const Networking: { clearCookies(callback: (hadCookies: boolean) => void): void };
}
