import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { templateSource } from '../../../api/templates';
import { type Action, Button, Column, Notice, Row, Screen } from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import { useDevice } from '../../../context/ServicesContext';
import { templatePage } from '../../../domain/templates/pages';
import { dotted } from '../../../domain/text/dotted';
import { useLiveRecord } from '../../../hooks/useLiveRecord';
import type { ScreenProps } from '../../../navigation/types';
import { usePlaceholderLabel } from '../usePlaceholderLabel';
import { useStartPaper } from '../useStartPaper';
import { OwnerMenu } from './OwnerMenu';
import { useCopyAction } from './useCopyAction';

export function TemplateScreen({ route, navigation }: ScreenProps<'Template'>): ReactElement {
  const listed = route.params.template;
  const { t } = useTranslation();
  const { HtmlView } = useDevice();
  const labelOf = usePlaceholderLabel();
  const startPaper = useStartPaper();
  const isOwn = useProfile().id === listed.ownerId;
  const template = useLiveRecord(isOwn ? templateSource(listed.id) : null).value ?? listed;
  const page = useMemo(() => templatePage(template, labelOf), [template, labelOf]);
  const copy = useCopyAction(template);
  const edit: Action = {
    icon: 'pencil-outline',
    label: t('common.edit'),
    onPress: () => navigation.navigate('TemplateEditor', { template }),
  };

  return (
    <Screen
      title={template.title}
      subtitle={dotted(
        t(`templates.docTypes.${template.docType}`),
        template.checked && t('templates.checked'),
        isOwn && t(template.shared ? 'templates.sharedByYou' : 'templates.private'),
      )}
      actions={isOwn && <OwnerMenu template={template} copy={copy} />}
      scroll={false}
      footer={
        <Row weights={[1, 1]}>
          <Button variant="tonal" {...(isOwn ? edit : copy)} />
          <Button label={t('templates.use')} onPress={() => startPaper(template)} />
        </Row>
      }
    >
      {!isOwn && !template.checked && (
        <Column padding="md">
          <Notice tone="warning" message={t('templates.unchecked')} />
        </Column>
      )}
      <HtmlView html={page} />
    </Screen>
  );
}
