import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, Text } from '../../components';
import { dayInBucharest } from '../../domain/dates/bucharest';
import { formatShortDay } from '../../domain/dates/format';
import type { FoundDocument, Snippet } from '../../domain/documents/search';
import { dotted } from '../../domain/text/dotted';
import { useLanguage } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useToday';
import { useOpenRecord } from '../../navigation/useOpenRecord';
import { useAppTheme } from '../../theme';
import { Thumbnail, thumbnailUri } from './Thumbnail';
import { badgeOf, kindOf } from './wording';

export function DocumentCard({ document }: { document: FoundDocument }): ReactElement {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const day = formatShortDay(dayInBucharest(document.createdAt), useToday(), useLanguage());
  return (
    <ListCard
      leading={<Thumbnail uri={thumbnailUri(document)} />}
      title={document.name}
      subtitle={dotted(kindOf(t, document), day)}
      badge={badgeOf(t, document)}
      onPress={() => openRecord({ type: 'document', id: document.id })}
    >
      {!!document.snippet?.length && <Excerpt snippet={document.snippet} />}
    </ListCard>
  );
}

function Excerpt({ snippet }: { snippet: Snippet }): ReactElement {
  const marked = { backgroundColor: useAppTheme().palette.tones.warning.tint };
  return (
    <Text variant="detail" muted numberOfLines={2}>
      {snippet.map(({ text, matches }, index) =>
        matches ? (
          <Text key={index} variant="detail" bold style={marked}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
