import type { DocumentsError } from '../../domain/documents/errors';

export const documents = {};

export const documentsErrors: Record<DocumentsError, string> = {
  damaged: 'Fișierul este deteriorat și nu poate fi citit. Salvează-l sau fotografiază-l din nou.',
  heic: 'Fotografia este în format HEIC. Salveaz-o ca JPG și încarc-o din nou.',
  passwordProtected: 'PDF-ul este protejat cu parolă. Încarcă o copie fără parolă.',
  tooManyPages: 'PDF-ul are peste {{max}} de pagini. Împarte-l în fișiere mai mici.',
  tooManyPixels: 'Imaginea are peste {{max}} de megapixeli. Încarcă una mai mică.',
  tooManyScannedPages: 'PDF-ul are peste {{max}} de pagini scanate. Împarte-l în fișiere mai mici.',
  unsupportedType: 'Poți încărca doar fișiere PDF, JPG și PNG.',
};
