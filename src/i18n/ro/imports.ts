import type { ImportsError } from '../../domain/imports/errors';

export const imports = {};

export const importsErrors: Record<ImportsError, string> = {
  brokenXml: 'Fișierul XML este incomplet sau deteriorat. Descarcă-l din nou.',
  brokenZip: 'Fișierul este incomplet, deteriorat sau protejat cu parolă. Descarcă-l din nou.',
  emptyFile: 'Fișierul este gol.',
  fileTooLarge: 'Fișierul depășește {{max}} MB.',
  notUtf8: 'Fișierul nu este text UTF-8. Salvează-l din nou cu codificarea UTF-8.',
  unpacksTooLarge: 'Dezarhivat, fișierul depășește {{max}} MB sau {{files}} de fișiere.',
  xmlDoctype: 'Fișierul conține o declarație DOCTYPE, care nu este acceptată.',
};
