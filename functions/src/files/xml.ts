import { DOMParser, type Element, onErrorStopParsing } from '@xmldom/xmldom';
import { AppError } from '../../../src/domain/errors/AppError';
import { textOf } from './bytes';

/** Each element or attribute takes most of a kilobyte of memory, once it is parsed. */
const MAX_NODES = 500_000;

/** The parser looks for each namespace through all the levels above. */
const MAX_LEVELS = 1000;

const NODE_EDGE = /(<[^/!?])|(<\/|\/>)|=\s?["']/g;

export function isXml(bytes: Buffer): boolean {
  return bytes.toString('utf8', 0, 100).trimStart().startsWith('<');
}

export function refuseOversizedXml(text: string): void {
  let nodes = 0;
  let level = 0;
  for (const [, opening, closing] of text.matchAll(NODE_EDGE)) {
    nodes += closing ? 0 : 1;
    level += (opening ? 1 : 0) - (closing ? 1 : 0);
    if (nodes > MAX_NODES || level > MAX_LEVELS) {
      throw new AppError('imports.xmlTooLarge');
    }
  }
}

function rootOf(text: string): Element | null {
  try {
    const parser = new DOMParser({ onError: onErrorStopParsing, locator: false });
    return parser.parseFromString(text, 'text/xml').documentElement;
  } catch {
    return null;
  }
}

/** Gives the root. Only a DOCTYPE can declare entities or outside references, so it is refused. */
export function parseXml(bytes: Uint8Array): Element {
  const text = textOf(bytes).trim();
  if (/<!DOCTYPE/i.test(text)) {
    throw new AppError('imports.xmlDoctype');
  }
  refuseOversizedXml(text);
  const root = rootOf(text);
  if (!root) {
    throw new AppError('imports.brokenXml');
  }
  return root;
}

/** The elements at a path of local names, such as `Acct/Id/IBAN`, whatever their prefixes. */
export function elementsAt(parent: Element, path: string): Element[] {
  return path
    .split('/')
    .reduce((found, name) => found.flatMap(element => childrenNamed(element, name)), [parent]);
}

function childrenNamed(parent: Element, name: string): Element[] {
  const children: Element[] = [];
  for (let child = parent.firstChild; child; child = child.nextSibling) {
    if (child.localName === name) {
      children.push(child as Element);
    }
  }
  return children;
}

export function textsAt(parent: Element, path: string): string[] {
  return elementsAt(parent, path).map(element => element.textContent?.trim() ?? '');
}

/** The text of the first element at the path; empty when there is none. */
export function textAt(parent: Element, path: string): string {
  return textsAt(parent, path)[0] ?? '';
}
