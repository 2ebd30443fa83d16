/** A screen reader picks its voice by the page's language. */
export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}
