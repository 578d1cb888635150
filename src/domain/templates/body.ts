import { AppError } from '../errors/AppError';
import type { Html } from '../papers/html';
import { MAX_BODY_LENGTH, MAX_KEY_LENGTH, MAX_PLACEHOLDERS } from './limits';
import { keyOf } from './placeholders';
import { sanitise } from './sanitise';

// Bold, italic or underline may start or end anywhere in a placeholder, even between its braces.
const MARK = '</?(?:b|strong|i|em|u)\\b[^>]*>';
const PLACEHOLDER = new RegExp(
  `\\{(?:${MARK})*\\{((?:[^{}<]|${MARK}){1,${MAX_KEY_LENGTH}})\\}(?:${MARK})*\\}`,
  'g',
);
const TAG = /<[^>]*>/g;

/** Undoes the four escapes with which a browser writes out text. */
function textOf(markup: string): string {
  return markup
    .replace(TAG, '')
    .replace(/&nbsp;/g, ' ')
    .replace(/&lt;/g, '<')
    .replace(/&gt;/g, '>')
    .replace(/&amp;/g, '&');
}

/** A template's body, sanitised, with each placeholder replaced by what `show` makes of it. */
export function renderBody(bodyHtml: string, show: (key: string) => Html): Html {
  const markup = sanitise(bodyHtml).replace(PLACEHOLDER, (placeholder, inside: string) => {
    const key = keyOf(textOf(inside));
    const marks: string[] = placeholder.match(TAG) ?? [];
    const opening = marks.filter(mark => !mark.startsWith('</'));
    const closing = marks.filter(mark => mark.startsWith('</'));
    return key ? [...opening, show(key).markup, ...closing].join('') : placeholder;
  });
  return { markup };
}

/** Each key once, in the order of the text. */
export function placeholdersIn(bodyHtml: string): string[] {
  const matches = [...sanitise(bodyHtml).matchAll(PLACEHOLDER)];
  return [...new Set(matches.map(([, inside]) => keyOf(textOf(inside))))].filter(Boolean);
}

/** What is stored of the editor's text. Refuses one that could not be stored or filled in. */
export function bodyToStore(edited: string): string {
  const bodyHtml = sanitise(edited);
  if (textOf(bodyHtml).trim() === '') {
    throw new AppError('templates.emptyBody');
  }
  if (bodyHtml.length > MAX_BODY_LENGTH) {
    throw new AppError('templates.bodyTooLong', { excess: bodyHtml.length - MAX_BODY_LENGTH });
  }
  if (placeholdersIn(bodyHtml).length > MAX_PLACEHOLDERS) {
    throw new AppError('templates.tooManyPlaceholders', { max: MAX_PLACEHOLDERS });
  }
  return bodyHtml;
}
