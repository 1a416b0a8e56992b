import { escape } from 'es-toolkit';

/** Markup that is safe to embed. Only the `html` tag creates it. */
export interface Html {
  readonly markup: string;
}

export type HtmlContent =
  Html | string | number | null | undefined | false | HtmlContent[];

function toMarkup(content: HtmlContent): string {
  if (Array.isArray(content)) {
    return content.map(toMarkup).join('');
  }
  if (typeof content === 'string' || typeof content === 'number') {
    return escape(String(content));
  }
  return content ? content.markup : '';
}

/** Escapes every interpolated string, so that users' text stays text. */
export function html(
  literals: TemplateStringsArray,
  ...contents: HtmlContent[]
): Html {
  return {
    markup: literals
      .map((literal, index) => literal + toMarkup(contents[index]))
      .join(''),
  };
}
