import type { Media } from '@pipit/domain/types/message';

export function formatDataUri({
  mimeType,
  contentBase64,
}: Pick<Media, 'mimeType' | 'contentBase64'>): string {
  return `data:${mimeType};base64,${contentBase64}`;
}
