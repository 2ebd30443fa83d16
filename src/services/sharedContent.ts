type Write = (bytes: Uint8Array) => Promise<void>;

/** The bytes, or a function that writes them a chunk at a time. */
export type SharedContent = Uint8Array | ((write: Write) => Promise<void>);

export const pour = (content: SharedContent, write: Write) =>
  typeof content === 'function' ? content(write) : write(content);

/** Short enough for a file system's 255 bytes even in Cyrillic or CJK. */
const NAME_CHARACTERS = 60;

/** Names come from titles and numbers such as "01-15/2347". The extension is kept. */
export function safeFileName(name: string): string {
  const [, stem = '', extension = ''] = /^(.*?)(\.\w{1,8})?$/s.exec(name) ?? [];
  // eslint-disable-next-line no-control-regex
  const plain = stem.replace(/[\u0000-\u001f\\/:*?"<>|%#\u202a-\u202e]+/g, '-');
  const short = [...plain.replace(/^[. ]+/, '')].slice(0, NAME_CHARACTERS);
  return (short.join('').trim() || 'document') + extension;
}
