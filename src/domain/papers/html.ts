/** Markup that is safe to put in a page as it is. */
export interface Html {
  markup: string;
}

type Content = Html | string | number | false | null | undefined | Content[];

function escapeText(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function markupOf(content: Content): string {
  if (Array.isArray(content)) {
    return content.map(markupOf).join('');
  }
  if (typeof content === 'string' || typeof content === 'number') {
    return escapeText(String(content));
  }
  return content ? content.markup : '';
}

/** A template tag: text put into it stays text, and `false` and `null` leave nothing. */
export function html(parts: TemplateStringsArray, ...contents: Content[]): Html {
  return { markup: parts.map((part, index) => part + markupOf(contents[index])).join('') };
}
