/** "Mia", "Mia and Leo" or "Mia, Leo and Zoë" */
export function formatList(items: readonly string[]): string {
  return items.length <= 1
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function getInitial(name: string): string {
  const [firstCodePoint = ''] = Array.from(name);
  return firstCodePoint.toUpperCase();
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "Offline · as of 3:42 PM". Omits the phrases that are null or false. */
export function joinPhrases(...phrases: (string | null | false)[]): string {
  return capitalizeText(phrases.filter(Boolean).join(' · '));
}
