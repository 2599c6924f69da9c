interface PersonName {
  firstName?: string | null;
  lastName: string;
}

export function getFullName({ firstName, lastName }: PersonName): string {
  return firstName ? `${firstName} ${lastName}` : lastName;
}

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/);
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords
    .map(word => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}
