import { firstCharacters } from '@/domain/base/text';

// At four bytes each, this leaves room for an extension within a file system's 255 bytes.
const MAX_CHARACTERS = 60;

/** Keeps the words of any script and nothing that a path, a URI or another system would read. */
export function safeFileName(name: string): string {
  const plain = name
    .normalize('NFC')
    .replace(/[/\\]/g, '-')
    .replace(/['’\p{Cf}]/gu, '')
    .replace(/[^\p{L}\p{M}\p{N}_-]+/gu, ' ')
    .replace(/^[ -]+/, '');
  return firstCharacters(plain, MAX_CHARACTERS).trim() || 'document';
}
