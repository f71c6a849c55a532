/** Markup that `html` made. Only its type leaves this file, so no text can pass as markup. */
class Markup {
  constructor(readonly source: string) {}
}

export type { Markup };

type Content = Markup | string | null | undefined | false | readonly Content[];

function render(content: Content): string {
  if (!content) return '';
  if (content instanceof Markup) return content.source;
  if (typeof content === 'string') return content.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
  return content.map(render).join('');
}

/** A template whose values are escaped, for use between tags and in quoted attributes. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Markup {
  return new Markup(parts.map((part, index) => part + render(values[index])).join(''));
}

/** Text as a quoted string in a style sheet, where HTML's escapes mean nothing. */
export function cssString(text: string): Markup {
  return new Markup(`"${text.replace(/\W/gu, (mark) => `\\${mark.codePointAt(0)?.toString(16)} `)}"`);
}
