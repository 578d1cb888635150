import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionRow, Card, FloatingButton, Section, Sheet } from '../../components';
import type { EventKind } from '../../domain/books/event';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EVENT_GROUPS, EVENT_LOOKS, kindsIn } from './looks';

/** A floating button that asks what to record, and opens its form. */
export function AddToBooksButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [isChoosing, setChoosing] = useState(false);

  function addPurchase(): void {
    setChoosing(false);
    navigation.navigate('PurchaseForm');
  }

  function addEvent(kind: EventKind): void {
    setChoosing(false);
    navigation.navigate('BookEventForm', { kind });
  }

  return (
    <>
      <FloatingButton label={t('books.events.add')} onPress={() => setChoosing(true)} />
      <Sheet
        visible={isChoosing}
        title={t('books.events.choose')}
        onClose={() => setChoosing(false)}
      >
        <Card divided>
          <ActionRow
            icon="cart-outline"
            title={t('books.purchase.title')}
            subtitle={t('books.purchases.about')}
            onPress={addPurchase}
          />
        </Card>
        {EVENT_GROUPS.map(group => (
          <Section key={group} title={t(`books.events.groups.${group}`)}>
            <Card divided>
              {kindsIn(group).map(kind => (
                <ActionRow
                  key={kind}
                  icon={EVENT_LOOKS[kind].icon}
                  title={t(`books.events.kinds.${kind}.name`)}
                  onPress={() => addEvent(kind)}
                />
              ))}
            </Card>
          </Section>
        ))}
      </Sheet>
    </>
  );
}
