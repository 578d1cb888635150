import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type IconName, spacing } from '../../theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { FIELD_HEIGHT, FIELD_PADDING } from './FieldOutline';

/** A date or a code shrinks to fit, since it must be read whole. A long name is cut instead. */
const MAX_FITTED_LENGTH = 10;

interface FieldValueProps {
  text?: string | null;
  placeholder?: string;
  icon?: IconName;
  muted?: boolean;
}

/** What a field shows when its value is chosen rather than typed. */
export function FieldValue({ text, placeholder, icon, muted }: FieldValueProps): ReactElement {
  return (
    <View style={styles.value}>
      <View style={[styles.part, styles.text]}>
        <Text
          muted={muted || !text}
          numberOfLines={1}
          adjustsFontSizeToFit={!!text && text.length <= MAX_FITTED_LENGTH}
        >
          {text || placeholder}
        </Text>
      </View>
      {icon && (
        <View style={styles.part}>
          <Icon name={icon} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Where both do not fit, the icon wraps out of sight and leaves its room to the value.
  value: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs / 2,
    overflow: 'hidden',
    height: FIELD_HEIGHT,
    paddingLeft: FIELD_PADDING,
    paddingRight: FIELD_PADDING - spacing.xs,
  },
  part: { height: FIELD_HEIGHT, justifyContent: 'center' },
  text: { flexGrow: 1, maxWidth: '100%' },
});
