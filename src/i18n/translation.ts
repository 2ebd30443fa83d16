type Stem<Key> = Key extends `${infer Word}_other` ? Word : never;

/** Every key of the English text, and for each plural the `_few` and `_many` that Russian needs. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
} & { [Word in Stem<keyof English> as `${Word}_${'few' | 'many'}`]: string };
