import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActionRow,
  Button,
  Card,
  Chips,
  Page,
  Sheet,
  Text,
  TextField,
  Toolbar,
} from '../../../components';
import { ownPlaceholderSchema } from '../../../domain/templates/answers';
import { GROUPS, isIn, keyOf, PLACEHOLDERS } from '../../../domain/templates/placeholders';
import { useSchemaForm } from '../../../hooks/useSchemaForm';

const SECTIONS = [...GROUPS, 'own'] as const;

interface PlaceholderPickerProps {
  onPick(key: string): void;
  onClose(): void;
}

function OwnPlaceholder({ onPick }: Pick<PlaceholderPickerProps, 'onPick'>): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useSchemaForm(ownPlaceholderSchema, { label: '' });
  const submit = handleSubmit(({ label }) => onPick(keyOf(label)));
  return (
    <Card>
      <TextField
        control={control}
        name="label"
        label={t('templates.editor.ownLabel')}
        onSubmit={submit}
      />
      <Button label={t('templates.editor.insertOwn')} onPress={submit} />
    </Card>
  );
}

export function PlaceholderPicker({ onPick, onClose }: PlaceholderPickerProps): ReactElement {
  const { t } = useTranslation();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('employee');
  return (
    <Sheet visible title={t('templates.editor.insertField')} scroll={false} onClose={onClose}>
      <Toolbar>
        <Chips
          wrap
          options={SECTIONS.map(value => ({ value, label: t(`templates.groups.${value}.name`) }))}
          value={section}
          onChange={setSection}
        />
      </Toolbar>
      <Page key={section}>
        <Text variant="detail" muted>
          {t(`templates.groups.${section}.hint`)}
        </Text>
        {section === 'own' ? (
          <OwnPlaceholder onPick={onPick} />
        ) : (
          <Card divided>
            {PLACEHOLDERS.filter(key => isIn(section, key)).map(key => (
              <ActionRow
                key={key}
                title={t(`templates.placeholders.${key}`)}
                trailing={null}
                onPress={() => onPick(key)}
              />
            ))}
          </Card>
        )}
      </Page>
    </Sheet>
  );
}
