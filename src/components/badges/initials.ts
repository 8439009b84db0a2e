/** Ignores what journals append to a name, as in `Anna Nowak (Anna Nowak) [Nauczyciel]`. */
export function getInitials(name: string): string {
  const [bareName = ''] = name.split(/[([]| - /);
  const [firstWord = '?', ...otherWords] = bareName.split(/\s+/).filter(Boolean);
  const lastWord = otherWords.at(-1);
  const letters = lastWord
    ? [Array.from(firstWord)[0], Array.from(lastWord)[0]]
    : Array.from(firstWord).slice(0, 2);
  return letters.join('').toUpperCase();
}
