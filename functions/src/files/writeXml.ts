import { create } from 'xmlbuilder2';
import type { XMLBuilder } from 'xmlbuilder2/lib/interfaces';

type Content = string | number | XmlTree | false | null | undefined;

/**
 * Elements by name, in order. An array repeats one, `@name` is an attribute and `#` is the text.
 * What is blank, false or null is left out.
 */
export interface XmlTree {
  [name: string]: Content | Content[];
}

/** xmlbuilder2 leaves alone whatever looks like an entity, as in `R&D;`. */
function literal(text: string | number): string {
  return String(text).replaceAll('&', '&amp;');
}

function append(parent: XMLBuilder, name: string, content: Content): void {
  if (!content && content !== 0) {
    return;
  }
  if (typeof content === 'object') {
    fill(parent.ele(name), content);
  } else if (name.startsWith('@')) {
    parent.att(name.slice(1), literal(content));
  } else {
    (name === '#' ? parent : parent.ele(name)).txt(literal(content));
  }
}

function fill(parent: XMLBuilder, tree: XmlTree): void {
  for (const [name, contents] of Object.entries(tree)) {
    [contents].flat().forEach(content => append(parent, name, content));
  }
}

/** `namespaces` are the root's `xmlns` attributes. */
export function writeXml(rootName: string, tree: XmlTree, namespaces: object = {}): Buffer {
  const root = create({ encoding: 'UTF-8', invalidCharReplacement: ' ' }).ele(rootName, namespaces);
  fill(root, tree);
  return Buffer.from(root.end({ prettyPrint: true }));
}
