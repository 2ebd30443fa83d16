export const display = { keptAwake: false };

/** One switch for the whole app, as in the library: it keeps no count. */
export function activateKeepAwake() {
  display.keptAwake = true;
}

export function deactivateKeepAwake() {
  display.keptAwake = false;
}
