import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { ToggleRow, type ToggleProps } from './ToggleRow';

export function SwitchRow(props: ToggleProps): ReactElement {
  const mark = (
    <View aria-hidden style={styles.mark}>
      <Switch value={props.value} />
    </View>
  );
  return <ToggleRow {...props} role="switch" trailing={mark} />;
}

const styles = StyleSheet.create({
  mark: { pointerEvents: 'none' },
});
