type PluralCategory = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

type ExpandPluralKey<Key> = Key extends `${infer Stem}_other` ? `${Stem}_${PluralCategory}` : Key;

/** The shape of an English dictionary, with all six plural forms in place of its two. */
export type Translation<Source> = {
  [Key in keyof Source as ExpandPluralKey<Key>]: Source[Key] extends string
    ? string
    : Translation<Source[Key]>;
};
