import type { ArchiveFilter, NamedEmployee } from '../../domain/templates/archive';
import type { Template } from '../../domain/templates/template';
import type { Screens } from '../../navigation/types';
import { ArchiveScreen } from './archive/ArchiveScreen';
import { EditorScreen } from './editor/EditorScreen';
import { TemplateScreen } from './gallery/TemplateScreen';
import { GenerateScreen } from './generate/GenerateScreen';
import { RecipientScreen } from './generate/RecipientScreen';

export type TemplatesRoutes = {
  Archive: Partial<ArchiveFilter> | undefined;
  /** It takes the whole template, so that its owner's edits cannot change a paper being issued. */
  Generate: { template: Template; employee: NamedEmployee | null };
  Recipient: { template: Template };
  Template: { template: Template };
  /** With no template, it writes a new one. */
  TemplateEditor: { template: Template } | undefined;
};

export const templatesScreens: Screens<TemplatesRoutes> = {
  Archive: () => ArchiveScreen,
  Generate: () => GenerateScreen,
  Recipient: () => RecipientScreen,
  Template: () => TemplateScreen,
  TemplateEditor: () => EditorScreen,
};
