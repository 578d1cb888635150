import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount, Divider, FLOATING_BUTTON_CLEARANCE, Text } from '../../../components';
import { allOpen } from '../../../domain/receipts/collection';
import { PAGE_MARGIN, spacing } from '../../../theme';
import { useCollectionTotals } from '../../Receipts/useCollectionTotals';

/** What the company has still to collect, pinned under the list. */
export function OpenTotal(): ReactElement | null {
  const { t } = useTranslation();
  const { count, amount } = allOpen(useCollectionTotals().value ?? {});
  if (count === 0) {
    return null;
  }
  return (
    <>
      <Divider />
      <View style={styles.bar}>
        <Text variant="caption" muted>
          {t('invoices.list.toCollect', { count })}
        </Text>
        <Amount value={amount} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingVertical: spacing.xs,
    paddingLeft: PAGE_MARGIN,
    paddingRight: FLOATING_BUTTON_CLEARANCE,
  },
});
