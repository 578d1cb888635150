import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type IconName, spacing } from '../../theme';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { FIELD_HEIGHT, FIELD_PADDING } from './FieldOutline';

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
      <Text
        muted={muted || !text}
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.75}
        style={styles.text}
      >
        {text || placeholder}
      </Text>
      {icon && <Icon name={icon} />}
    </View>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: FIELD_HEIGHT,
    paddingLeft: FIELD_PADDING,
    paddingRight: FIELD_PADDING - spacing.xs,
  },
  text: { flex: 1 },
});
