import type { en } from './locales/en';

/** A language without a singular form, such as Japanese, omits the `_one` keys. */
type Translated<Source> = {
  [Key in Exclude<keyof Source, `${string}_one`>]: Source[Key] extends string
    ? string
    : Translated<Source[Key]>;
} & { [Key in Extract<keyof Source, `${string}_one`>]?: string };

/** The keys of the English catalog, with any text. */
export type Catalog = Translated<typeof en>;
