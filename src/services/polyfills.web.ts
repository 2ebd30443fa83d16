// Browsers already have all that `polyfills.ts` gives Hermes.
export {};
