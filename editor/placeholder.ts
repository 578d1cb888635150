import { Node } from '@tiptap/core';

/** One unbreakable piece of the text, which shows its label and is written out as `{{key}}`. */
export const Placeholder = Node.create({
  name: 'placeholder',
  group: 'inline',
  inline: true,
  atom: true,

  addAttributes: () => ({
    key: { rendered: false, parseHTML: element => element.dataset.key },
    label: { rendered: false, parseHTML: element => element.dataset.label },
  }),

  parseHTML: () => [{ tag: 'mark[data-key]' }],

  renderHTML: ({ node: { attrs } }) => [
    'mark',
    { 'data-key': attrs.key, 'data-label': attrs.label },
    `{{${attrs.key}}}`,
  ],

  renderText: ({ node }) => `{{${node.attrs.key}}}`,

  addNodeView() {
    return ({ node }) => {
      const dom = document.createElement('mark');
      dom.textContent = node.attrs.label;
      return { dom };
    };
  },
});
