import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type BadgeProps, IconTile, ListCard } from '../../../components';
import { useProfile } from '../../../context/ProfileContext';
import type { Template } from '../../../domain/templates/template';
import { DOC_TYPE_LOOKS } from '../looks';

interface TemplateCardProps {
  template: Template;
  onPress(): void;
}

export function TemplateCard({ template, onPress }: TemplateCardProps): ReactElement {
  const { t } = useTranslation();
  const isSharedByUser = useProfile().id === template.ownerId && template.shared;

  function badge(): BadgeProps | undefined {
    if (template.checked) {
      return { label: t('templates.checked'), tone: 'positive', icon: 'check' };
    }
    return isSharedByUser ? { label: t('templates.sharedByYou'), tone: 'info' } : undefined;
  }

  return (
    <ListCard
      leading={<IconTile {...DOC_TYPE_LOOKS[template.docType]} />}
      title={template.title}
      subtitle={t(`templates.docTypes.${template.docType}`)}
      badge={badge()}
      onPress={onPress}
    />
  );
}
