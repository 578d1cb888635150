/** main.ts and Tiptap as one script. build.js writes it to bundle.js, which git ignores. */
export const EDITOR_SCRIPT: string;
