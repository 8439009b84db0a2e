type PolishPluralKey<Key> = Key extends `${infer Stem}_other`
  ? `${Stem}_few` | `${Stem}_many`
  : never;

/** Every key of `English`, and the two plural forms that only Polish has. */
export type PolishTranslation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : PolishTranslation<English[Key]>;
} & Record<PolishPluralKey<keyof English>, string>;
