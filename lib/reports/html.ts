/** Markup that the html tag has already escaped. */
export interface Html {
  markup: string;
}

type HtmlValue = string | number | Html | Html[] | false | undefined;

/** A template tag that escapes every value except the results of other html templates. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + toMarkup(values[index])).join('') };
}

function toMarkup(value: HtmlValue): string {
  if (value === undefined || value === false) {
    return '';
  }
  if (Array.isArray(value)) {
    return value.map(toMarkup).join('');
  }
  if (typeof value === 'object') {
    return value.markup;
  }
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
