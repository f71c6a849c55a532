import { firstCharacters } from '@/domain/base/text';

// At up to four bytes a character, this leaves room for an extension within a file system's 255 bytes.
const MAX_CHARACTERS = 60;

/** Keeps letters and digits of any script, and drops whatever has a meaning in a path or a URI. */
export function safeFileName(name: string): string {
  const plain = name
    .normalize('NFC')
    .replace(/[/\\]/g, '-')
    .replace(/['’\p{Cf}]/gu, '')
    .replace(/[^\p{L}\p{M}\p{N}_-]+/gu, ' ')
    .replace(/^[ -]+/, '');
  return firstCharacters(plain, MAX_CHARACTERS).trim() || 'document';
}
