module.exports = {
  Platform: { OS: 'ios' },
  StyleSheet: { create: styles => styles },
  AppRegistry: { registerComponent: jest.fn() },
  Modal: 'Modal',
  Pressable: 'Pressable',
  View: 'View',
};
