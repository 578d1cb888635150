import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Bani } from '../../domain/money/bani';
import { spacing, type Tone } from '../../theme';
import { Amount } from '../display/Amount';
import { Badge, type BadgeProps } from '../display/Badge';
import { Text } from '../display/Text';
import { Card } from '../layout/Card';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';

interface ListCardProps {
  title: string;
  subtitle?: string;
  amount?: Bani;
  amountTone?: Tone;
  badge?: BadgeProps;
  /** An `IconTile` or an `Avatar`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?(): void;
  /** Under the two lines: a progress bar, an excerpt. */
  children?: ReactNode;
}

export function ListCard({
  title,
  subtitle,
  amount,
  amountTone,
  badge,
  leading,
  trailing,
  onPress,
  children,
}: ListCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap="md">
        {leading}
        <Column flex={1} gap="xs">
          <Row align="start">
            <Text variant="strong" numberOfLines={2} style={styles.words}>
              {title}
            </Text>
            {amount !== undefined && <Amount value={amount} tone={amountTone} />}
          </Row>
          {(!!subtitle || badge) && (
            <Row>
              <Text variant="caption" muted style={styles.words}>
                {subtitle}
              </Text>
              {badge && <Badge {...badge} />}
            </Row>
          )}
        </Column>
        {trailing}
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 64, justifyContent: 'center', paddingVertical: spacing.sm },
  words: { flex: 1 },
});
