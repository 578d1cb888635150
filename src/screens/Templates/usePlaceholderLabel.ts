import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { LabelOf } from '../../domain/templates/pages';
import { isKnown } from '../../domain/templates/placeholders';

/** A placeholder of the author's own is its own label. */
export function usePlaceholderLabel(): LabelOf {
  const { t } = useTranslation();
  return useCallback(key => (isKnown(key) ? t(`templates.placeholders.${key}`) : key), [t]);
}
