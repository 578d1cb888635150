import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { useAppTheme } from '../../theme';
import { Footer } from './Footer';
import { Tab } from './Tab';

/** It uses hooks, so give the navigator a function that renders it, not the component itself. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const { palette } = useAppTheme();
  const isTyping = useKeyboardShown();
  const colors = { backgroundColor: palette.card, borderColor: palette.divider };

  function open(index: number): void {
    const { key, name, params } = state.routes[index];
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (index !== state.index && !event.defaultPrevented) {
      navigation.navigate(name, params);
    }
  }

  // Above the keyboard, the tabs would take the room that a search's results need.
  if (isTyping) {
    return <Footer />;
  }
  return (
    <View role="tablist" style={[styles.bar, colors, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ key, name }, index) => {
        const { title = name, tabBarIcon, tabBarBadge } = descriptors[key].options;
        return (
          <Tab
            key={key}
            label={title}
            renderIcon={tabBarIcon}
            count={tabBarBadge}
            focused={index === state.index}
            onPress={() => open(index)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
});
