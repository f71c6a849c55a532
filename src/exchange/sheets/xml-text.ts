const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** Text for an element or an attribute. Characters that XML cannot hold, such as half an emoji, are dropped. */
export const xmlText = (text: string): string =>
  text.replace(/[&<>"\ufffe\uffff\p{Cs}]|(?![\t\n])\p{Cc}/gu, (character) => ENTITIES[character] ?? '');
