// The template editor's script. It runs in a web view, on the page that editorPage.ts makes.
import { Editor } from '@tiptap/core';
import { TextAlign } from '@tiptap/extension-text-align';
import { StarterKit } from '@tiptap/starter-kit';
import {
  type EditorCommand,
  type EditorReport,
  FORMATS,
} from '../src/domain/templates/editorMessages';
import { Placeholder } from './placeholder';
import { APPLY, IS_ON } from './tools';

declare const ReactNativeWebView: { postMessage(message: string): void };

function report(message: EditorReport): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

const [main] = document.getElementsByTagName('main');

const editor = new Editor({
  element: main,
  content: main.dataset.text,
  editorProps: { attributes: { role: 'textbox', 'aria-label': document.title } },
  // A run of underscores is a line to sign on, not Markdown.
  enableInputRules: ['bulletList', 'orderedList'],
  enablePasteRules: false,
  extensions: [
    // Without what the sanitiser would drop on saving.
    StarterKit.configure({
      heading: { levels: [1, 2] },
      blockquote: false,
      code: false,
      codeBlock: false,
      horizontalRule: false,
      link: false,
      strike: false,
      trailingNode: false,
    }),
    TextAlign.configure({ types: ['heading', 'paragraph'] }),
    Placeholder,
  ],
});

function hintIfBlank(): void {
  main.classList.toggle('blank', editor.isEmpty);
}

hintIfBlank();
editor.on('update', hintIfBlank);
editor.on('update', () => report({ type: 'text', bodyHtml: editor.getHTML() }));
editor.on('transaction', () =>
  report({ type: 'selection', formats: FORMATS.filter(format => IS_ON[format](editor)) }),
);

function insert(key: string, label: string): void {
  const placeholder = editor.schema.nodes[Placeholder.name].create({ key, label });
  // Unlike Tiptap's insertContent, this keeps the bold or italic that is switched on.
  editor.view.dispatch(editor.state.tr.replaceSelectionWith(placeholder));
  editor.commands.focus();
}

window.addEventListener('message', ({ data }: MessageEvent<string>) => {
  const command: EditorCommand = JSON.parse(data);
  if (command.type === 'insert') {
    insert(command.key, command.label);
  } else {
    APPLY[command.tool](editor.chain().focus()).run();
  }
});
