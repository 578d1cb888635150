import { filterXSS, type IFilterXSSOptions } from 'xss';

const ALIGNED = ['style'];

/** The editor's tags are far shorter, and the library takes seconds over one with many attributes. */
const MAX_TAG_LENGTH = 200;

/** Only what the editor can make. Of a link, only its words stay. */
const OPTIONS: IFilterXSSOptions = {
  allowList: {
    p: ALIGNED,
    h1: ALIGNED,
    h2: ALIGNED,
    ol: ['start'],
    ul: [],
    li: [],
    br: [],
    b: [],
    strong: [],
    i: [],
    em: [],
    u: [],
  },
  css: { whiteList: { 'text-align': /^(left|center|right|justify)$/ } },
  onTag: (tag, markup, { isWhite, isClosing }) =>
    isWhite && !isClosing && markup.length > MAX_TAG_LENGTH ? `<${tag}>` : undefined,
  onTagAttr: (_tag, name, value) => (name === 'start' && !/^\d+$/.test(value) ? '' : undefined),
  stripIgnoreTag: true,
  stripIgnoreTagBody: ['script', 'style', 'title'],
};

export function sanitise(bodyHtml: string): string {
  return filterXSS(bodyHtml, OPTIONS);
}
