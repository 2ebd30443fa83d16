const isTyping = ({ target }: KeyboardEvent) =>
  target instanceof Element && target.matches('input, textarea, select');

/** Keys are known by their place, so that shortcuts also work in a Russian layout. */
export const keys = {
  available: true,
  listen(listener: (code: string) => boolean) {
    const onKeyDown = (event: KeyboardEvent) => {
      const ignored =
        event.repeat ||
        event.ctrlKey ||
        event.metaKey ||
        event.altKey ||
        isTyping(event) ||
        document.querySelector('[aria-modal="true"]');
      if (!ignored && listener(event.code)) {
        event.preventDefault();
      }
    };
    window.addEventListener('keydown', onKeyDown);
    return () => window.removeEventListener('keydown', onKeyDown);
  },
};
