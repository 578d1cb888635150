import type { NamedEmployee } from '../../domain/templates/archive';
import { placeholdersIn } from '../../domain/templates/body';
import { isAboutEmployee } from '../../domain/templates/placeholders';
import type { Template } from '../../domain/templates/template';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Starts a paper from a template, first asking whom it is about if that is still open. */
export function useStartPaper(employee: NamedEmployee | null = null): (template: Template) => void {
  const navigation = useAppNavigation();
  return template =>
    !employee && placeholdersIn(template.bodyHtml).some(isAboutEmployee)
      ? navigation.navigate('Recipient', { template })
      : navigation.navigate('Generate', { template, employee });
}
