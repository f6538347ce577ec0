/// <reference types="expo/types" />
/// <reference types="nativewind/types" />

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}

// NativeWind publishes an empty declaration file for its preset.
declare module 'nativewind/preset' {
  import type { Config } from 'tailwindcss';

  const preset: Config;
  export default preset;
}
