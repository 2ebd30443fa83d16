/** A phone's screen reader picks its voice from the system's settings, not from the app. */
export function declareLanguage(_language: string): void {}
