import type { ChainedCommands, Editor } from '@tiptap/core';
import type { Format, Tool } from '../src/domain/templates/editorMessages';

export const APPLY: Record<Tool, (chain: ChainedCommands) => ChainedCommands> = {
  bold: chain => chain.toggleBold(),
  italic: chain => chain.toggleItalic(),
  underline: chain => chain.toggleUnderline(),
  title: chain => chain.toggleHeading({ level: 1 }),
  subtitle: chain => chain.toggleHeading({ level: 2 }),
  bullets: chain => chain.toggleBulletList(),
  numbers: chain => chain.toggleOrderedList(),
  left: chain => chain.setTextAlign('left'),
  center: chain => chain.setTextAlign('center'),
  right: chain => chain.setTextAlign('right'),
  justify: chain => chain.setTextAlign('justify'),
  undo: chain => chain.undo(),
  redo: chain => chain.redo(),
};

export const IS_ON: Record<Format, (editor: Editor) => boolean> = {
  bold: editor => editor.isActive('bold'),
  italic: editor => editor.isActive('italic'),
  underline: editor => editor.isActive('underline'),
  title: editor => editor.isActive('heading', { level: 1 }),
  subtitle: editor => editor.isActive('heading', { level: 2 }),
  bullets: editor => editor.isActive('bulletList'),
  numbers: editor => editor.isActive('orderedList'),
  left: editor => editor.isActive({ textAlign: 'left' }),
  center: editor => editor.isActive({ textAlign: 'center' }),
  right: editor => editor.isActive({ textAlign: 'right' }),
  justify: editor => editor.isActive({ textAlign: 'justify' }),
};
