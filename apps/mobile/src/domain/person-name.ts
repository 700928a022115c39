const TITLE = /^(dr|prof|mr|mrs|ms|д-р|доктор|проф)\.?$/i;
const PATRONYMIC = /(вич|вна|ьич|ична|vich|vna)$/i;

function nameWords(fullName: string): string[] {
  const words = fullName.trim().split(/\s+/);
  const names = words.filter((word) => !TITLE.test(word));
  return names.length > 0 ? names : words;
}

/** Russians often put the surname first. The given name is then the word before the patronymic. */
export function givenName(fullName: string): string | undefined {
  const words = nameWords(fullName);
  return words.find((_word, at) => PATRONYMIC.test(words[at + 1] ?? '')) ?? words[0];
}

export function initials(fullName: string): string {
  const words = nameWords(fullName).slice(0, 2);
  return words.map(([first = '']) => first.toUpperCase()).join('');
}
