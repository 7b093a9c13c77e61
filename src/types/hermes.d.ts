/** Globals that Hermes has, or that `index.js` installs, and that React Native's types omit. */

declare function atob(base64: string): string;
declare function btoa(binary: string): string;

declare const performance: { now(): number };

declare class TextEncoder {
  encode(text: string): Uint8Array;
}

declare class TextDecoder {
  decode(bytes: Uint8Array): string;
}

/** Babel inlines the variables that `babel.config.js` lists. */
declare const process: { env: Record<string, string | undefined> };
