/**
 * Makes the compiler require every English key in Hungarian too. Hungarian nouns
 * stay singular after a number, so its `_one` and `_other` texts are often equal.
 */
export function defineTable<Table>(
  en: Table,
  hu: NoInfer<Table>,
): { en: Table; hu: Table } {
  return { en, hu };
}
