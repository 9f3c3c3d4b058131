// Runs before the Expo preset replaces these with versions that need native modules.
globalThis.nodeGlobals = { fetch, TextDecoder, URL, URLSearchParams };
