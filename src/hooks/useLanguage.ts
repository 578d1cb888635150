import { useTranslation } from 'react-i18next';
import { type Language, nearestLanguage } from '../domain/text/language';

export function useLanguage(): Language {
  return nearestLanguage(useTranslation().i18n.language);
}
