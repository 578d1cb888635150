import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Row, Strip } from '../../../components';
import { FORMATS, type Tool } from '../../../domain/templates/editorMessages';
import type { IconName } from '../../../theme';
import { usePlaceholderLabel } from '../usePlaceholderLabel';
import { PlaceholderPicker } from './PlaceholderPicker';
import type { Editor } from './useEditor';

const ICONS: Record<Tool, IconName> = {
  bold: 'format-bold',
  italic: 'format-italic',
  underline: 'format-underline',
  title: 'format-header-1',
  subtitle: 'format-header-2',
  bullets: 'format-list-bulleted',
  numbers: 'format-list-numbered',
  left: 'format-align-left',
  center: 'format-align-center',
  right: 'format-align-right',
  justify: 'format-align-justify',
  undo: 'undo',
  redo: 'redo',
};

export function EditorToolbar({ editor }: { editor: Editor }): ReactElement {
  const { t } = useTranslation();
  const labelOf = usePlaceholderLabel();
  const [isPicking, setPicking] = useState(false);

  function insert(key: string): void {
    setPicking(false);
    editor.send({ type: 'insert', key, label: labelOf(key) });
  }

  const toolButton = (tool: Tool, isOn?: boolean): ReactElement => (
    <IconButton
      key={tool}
      icon={ICONS[tool]}
      label={t(`templates.editor.tools.${tool}`)}
      plain={!isOn}
      selected={isOn}
      onPress={() => editor.send({ type: 'apply', tool })}
    />
  );

  return (
    <>
      <Strip>
        <Button
          variant="tonal"
          icon="plus"
          label={t('templates.editor.field')}
          onPress={() => setPicking(true)}
        />
        <Row gap="none">
          {FORMATS.map(format => toolButton(format, editor.formats.includes(format)))}
          {toolButton('undo')}
          {toolButton('redo')}
        </Row>
      </Strip>
      {isPicking && <PlaceholderPicker onPick={insert} onClose={() => setPicking(false)} />}
    </>
  );
}
