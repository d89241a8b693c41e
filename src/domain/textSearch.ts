/** Whether each word of `query` starts a word of `text`, ignoring case, accents and punctuation. */
export function matchesQuery(text: string, query: string): boolean {
  const normalizedText = ` ${splitWords(text).join(' ')}`;
  return splitWords(query).every(word => normalizedText.includes(` ${word}`));
}

function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’-]/g, '')
    .toLowerCase()
    .split(/[\s.,:;!?"“”()/_]+/)
    .filter(word => word !== '');
}
