import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  HeaderButton,
  Notice,
  Screen,
  SelectField,
  Sheet,
  TextField,
  useLeaveGuard,
  useToast,
} from '../../../components';
import { useDevice } from '../../../context/ServicesContext';
import { TEMPLATE_TYPES } from '../../../domain/templates/docTypes';
import {
  type Template,
  type TemplateContent,
  templateNamingSchema,
} from '../../../domain/templates/template';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import type { ScreenProps } from '../../../navigation/types';
import { useSaveTemplate } from '../useSaveTemplate';
import { EditorToolbar } from './EditorToolbar';
import { useEditor } from './useEditor';

const BLANK: TemplateContent = { title: '', docType: 'other', bodyHtml: '' };

export function EditorScreen({ route, navigation }: ScreenProps<'TemplateEditor'>): ReactElement {
  const existing = route.params?.template;
  const { title, docType, bodyHtml } = existing ?? BLANK;
  const { t } = useTranslation();
  const { HtmlView } = useDevice();
  const toast = useToast();
  const editor = useEditor(bodyHtml);
  const save = useSaveTemplate(existing?.id);
  const [isNaming, setNaming] = useState(false);
  const { control, handleSubmit, formState } = useSchemaForm(templateNamingSchema, {
    title,
    docType,
  });
  const leave = useLeaveGuard(formState.isDirty || editor.bodyHtml !== bodyHtml);

  function close(template: Template): void {
    setNaming(false);
    toast.success(t('templates.editor.saved'));
    leave(() => (existing ? navigation.goBack() : navigation.replace('Template', { template })));
  }

  const submit = handleSubmit(naming => save.run({ ...naming, bodyHtml: editor.bodyHtml }, close));

  // Saving starts in the header, which leaves the text more room above the keyboard.
  return (
    <Screen
      title={existing?.title ?? t('templates.new')}
      actions={
        <HeaderButton
          icon="content-save-outline"
          label={t('templates.editor.save')}
          onPress={() => setNaming(true)}
        />
      }
      scroll={false}
      footer={<EditorToolbar editor={editor} />}
    >
      <HtmlView {...editor.view} />
      <Sheet
        visible={isNaming}
        title={t('templates.editor.save')}
        footer={<Button label={t('common.save')} busy={save.busy} onPress={submit} />}
        onClose={() => setNaming(false)}
      >
        <Card>
          <TextField control={control} name="title" label={t('templates.editor.title')} />
          <SelectField
            control={control}
            name="docType"
            label={t('templates.docType')}
            options={TEMPLATE_TYPES.map(value => ({
              value,
              label: t(`templates.docTypes.${value}`),
            }))}
          />
        </Card>
        {existing?.shared && <Notice message={t('templates.editor.isShared')} />}
      </Sheet>
    </Screen>
  );
}
