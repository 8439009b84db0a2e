interface BoxName {
  personName: string;
  /** `P` staff, `R` or `O` parent or guardian, `U` pupil. */
  roleLetter: string | null;
  /** The child of a parent. */
  pupilName: string | null;
}

const BOX_NAME_PATTERN = /^(.+?)(?: \[[^\]]*\])? - ([PROU]) - (?:(.+?) - )?\(.*\)$/;

/** Parses `Nowak Jan [NJ] - P - (SP2)` or `Kowalska Anna - R - Jan Kowalski - (SP2)`. */
export function parseBoxName(boxName: string): BoxName {
  const text = boxName.trim();
  const [, personName = text, roleLetter = null, pupilName = null] =
    BOX_NAME_PATTERN.exec(text) ?? [];
  return { personName, roleLetter, pupilName };
}

/** A box writes the surname, which can have several words, before the first name. */
export function toFirstNameOrder(personName: string): string {
  return personName.replace(/^(.+?)\s+(\S+)$/, '$2 $1');
}
