import { wordsOf } from '../../text/fold';

/**
 * Text in the form that labels are matched in: only folded letters and digits, because recognition
 * drops and adds spaces and points, and with its usual slips mended.
 */
export function squash(text: string): string {
  return wordsOf(text)
    .join('')
    .replace(/t[o0qd]ta[l1i]/g, 'total')
    .replace(/(^|total)t[uy]a/g, '$1tva')
    .replace(/f[il1][s5]ca[l1i]/g, 'fiscal')
    .replace(/[b8][o0]n/g, 'bon');
}

export function linesOf(text: string): string[] {
  return text
    .split('\n')
    .map(line => line.trim())
    .filter(Boolean);
}
