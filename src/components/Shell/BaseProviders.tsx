import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { BaseServicesContext } from '../../contexts/ServicesContext';
import { i18n } from '../../locales/i18n';
import { createQueryClient } from '../../queries/queryClient';
import type { BaseServices } from '../../services/platform/types';
import { SystemFontScaleContext } from '../../styles/fontScale';
import { THEMES } from '../../styles/theme';
import { ErrorBoundary } from '../common/ErrorBoundary';

interface Props {
  services: BaseServices;
  themePreference: 'system' | 'light' | 'dark';
  children: ReactNode;
}

/** What the design system needs, in the staff app and in the portal. */
export function BaseProviders({ services, themePreference, children }: Props): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = THEMES[themePreference === 'system' ? systemScheme : themePreference];
  const { fontScale } = useWindowDimensions();
  const [queryClient] = useState(createQueryClient);
  return (
    <BaseServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <ThemeProvider theme={theme}>
          <QueryClientProvider client={queryClient}>
            <SafeAreaProvider>
              {/* Headers and footers extend under the top and bottom insets themselves. */}
              <SafeAreaView
                edges={['left', 'right']}
                style={[styles.root, { backgroundColor: theme.colors.background }]}
              >
                <SystemFontScaleContext value={fontScale}>
                  <ErrorBoundary crashReporter={services.crashReporter}>{children}</ErrorBoundary>
                </SystemFontScaleContext>
              </SafeAreaView>
            </SafeAreaProvider>
          </QueryClientProvider>
        </ThemeProvider>
      </I18nextProvider>
    </BaseServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
