import { useTranslation } from 'react-i18next';
import { type Action, useToast } from '../../../components';
import { MAX_TITLE_LENGTH } from '../../../domain/templates/limits';
import type { Template } from '../../../domain/templates/template';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useSaveTemplate } from '../useSaveTemplate';

/** Makes a private copy of a template, and shows it in the original's place. */
export function useCopyAction(original: Template): Action & { busy: boolean } {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const toast = useToast();
  const save = useSaveTemplate();

  function copy(): Promise<void> {
    const suffix = ` (${t('templates.copySuffix')})`;
    const title = original.title.slice(0, MAX_TITLE_LENGTH - suffix.length) + suffix;
    return save.run({ ...original, title }, template => {
      toast.success(t('templates.copied'));
      navigation.replace('Template', { template });
    });
  }

  return { icon: 'content-copy', label: t('templates.copy'), busy: save.busy, onPress: copy };
}
