import { type ReactElement, type ReactNode, useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { darkTheme, lightTheme } from '../../theme';
import { FeedbackLayer } from '../feedback/FeedbackLayer';
import { createFeedbackStore, FeedbackContext } from '../feedback/feedbackStore';

export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [feedback] = useState(createFeedbackStore);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <PaperProvider theme={theme}>
        <FeedbackContext value={feedback}>
          {/* The band behind the status bar is dark in both modes. */}
          <StatusBar barStyle="light-content" />
          <FeedbackLayer backgroundColor={theme.palette.page}>{children}</FeedbackLayer>
        </FeedbackContext>
      </PaperProvider>
    </SafeAreaProvider>
  );
}
