import {
  type BottomTabBarProps,
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, KeyboardSafe, TabBar } from '../components';
import { DocumentsScreen } from '../screens/Documents/DocumentsScreen';
import { FeedScreen } from '../screens/Feed/FeedScreen';
import { useUnreadBadge } from '../screens/Feed/useUnread';
import { HrScreen } from '../screens/Hr/HrScreen';
import { InvoicingScreen } from '../screens/Invoices/InvoicingScreen';
import { DashboardScreen } from '../screens/Reports/DashboardScreen';
import { TemplatesScreen } from '../screens/Templates/TemplatesScreen';
import type { IconName } from '../theme';
import { CompanyHeader } from './CompanyHeader';
import { inBoundary } from './ScreenBoundary';
import type { TabRoutes } from './types';
import { useRequestedRecord } from './useRequestedRecord';

const Tabs = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

function tab(title: string, focusedIcon: IconName, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused, ...look }) => <Icon name={focused ? focusedIcon : icon} {...look} />,
  };
}

export function CompanyTabs(): ReactElement {
  const { t } = useTranslation();
  const unread = useUnreadBadge();
  useRequestedRecord();
  return (
    <KeyboardSafe>
      <CompanyHeader />
      <Tabs.Navigator
        tabBar={renderTabBar}
        screenLayout={inBoundary}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen
          name="Dashboard"
          getComponent={() => DashboardScreen}
          options={tab(t('shell.dashboard'), 'view-dashboard', 'view-dashboard-outline')}
        />
        <Tabs.Screen
          name="Feed"
          getComponent={() => FeedScreen}
          options={{ ...tab(t('shell.feed'), 'forum', 'forum-outline'), tabBarBadge: unread }}
        />
        <Tabs.Screen
          name="Documents"
          getComponent={() => DocumentsScreen}
          options={tab(t('shell.documents'), 'folder', 'folder-outline')}
        />
        <Tabs.Screen
          name="Invoicing"
          getComponent={() => InvoicingScreen}
          options={tab(t('shell.invoicing'), 'receipt-text', 'receipt-text-outline')}
        />
        <Tabs.Screen
          name="Hr"
          getComponent={() => HrScreen}
          options={tab(t('shell.hr'), 'account-group', 'account-group-outline')}
        />
        <Tabs.Screen
          name="Templates"
          getComponent={() => TemplatesScreen}
          options={tab(t('shell.templates'), 'file-document-edit', 'file-document-edit-outline')}
        />
      </Tabs.Navigator>
    </KeyboardSafe>
  );
}
