function splitWords(name: string) {
  return name.trim().split(/\s+/);
}

function getInitial(word = '') {
  return [...word][0]?.toUpperCase() ?? '';
}

export function getFirstName(displayName: string) {
  return splitWords(displayName)[0] ?? '';
}

/** "Ana Ruiz" becomes "AR". */
export function getInitials(displayName: string) {
  const [firstWord, ...otherWords] = splitWords(displayName);
  return getInitial(firstWord) + getInitial(otherWords.at(-1));
}

/** "Ana Ruiz" becomes "Ana R.". */
export function abbreviateName(displayName: string) {
  const [firstWord = '', ...otherWords] = splitWords(displayName);
  return otherWords.length > 0 ? `${firstWord} ${getInitial(otherWords.at(-1))}.` : firstWord;
}

/** Joins the non-empty parts of a subtitle: "Bartender · Harbor Bar". */
export function joinDetails(...parts: (string | false | null | undefined)[]) {
  return parts.filter(Boolean).join(' · ');
}
