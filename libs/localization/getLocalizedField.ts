import type { Language } from '../core/services';

/** Returns `record[field]`, or its Hindi twin: `getLocalizedField(festival, 'name', 'hi')` is `festival.nameHi`. */
export function getLocalizedField<
  Field extends string,
  Content extends Record<Field | `${Field}Hi`, unknown>,
>(
  record: Content,
  field: Field,
  language: Language,
): Content[Field | `${Field}Hi`] {
  const key: Field | `${Field}Hi` = language === 'hi' ? `${field}Hi` : field;
  return record[key];
}
