import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useEndUnusedDirectMode } from '../hooks/useDirectConnect';
import { useUser } from '../hooks/useUser';
import { AddStationScreen } from '../screens/AddStation/AddStationScreen';
import { AlertsScreen } from '../screens/Alerts/AlertsScreen';
import { AlertSettingsScreen } from '../screens/AlertSettings/AlertSettingsScreen';
import { ChargingProfileScreen } from '../screens/ChargingProfile/ChargingProfileScreen';
import { DashboardScreen } from '../screens/Dashboard/DashboardScreen';
import { DeviceInfoScreen } from '../screens/DeviceInfo/DeviceInfoScreen';
import { DirectConnectScreen } from '../screens/DirectConnect/DirectConnectScreen';
import { FirmwareScreen } from '../screens/Firmware/FirmwareScreen';
import { HelpScreen } from '../screens/Help/HelpScreen';
import { HelpArticleScreen } from '../screens/HelpArticle/HelpArticleScreen';
import { HistoryScreen } from '../screens/History/HistoryScreen';
import { PortsScreen } from '../screens/Ports/PortsScreen';
import { ReleaseNotesScreen } from '../screens/ReleaseNotes/ReleaseNotesScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { StationListScreen } from '../screens/StationList/StationListScreen';
import { VerifyCodeScreen } from '../screens/VerifyCode/VerifyCodeScreen';
import { NotificationEffects } from './NotificationEffects';
import type { StackParams, StationParams } from './params';
import { StationLayout } from './StationLayout';

const Stack = createNativeStackNavigator<StackParams>();

export function MainStack(): ReactElement {
  const user = useUser();
  const endUnusedDirectMode = useEndUnusedDirectMode();
  // Changing the key closes the screens that exist both signed in and signed out.
  const navigationKey = user?.id ?? 'signedOut';

  return (
    <Stack.Navigator
      // From iOS 26 a swipe anywhere goes back by default, which competes with the sliders and the chart.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      screenListeners={{
        state: ({ data }) => endUnusedDirectMode(data.state.routes),
      }}
      layout={({ children, navigation, state }) => (
        <>
          {children}
          {user && (
            <NotificationEffects
              routeName={state.routes[state.index]?.name}
              onOpenStation={serial =>
                navigation.navigate('Dashboard', { serial })
              }
            />
          )}
        </>
      )}
    >
      {user ? (
        <Stack.Group>
          <Stack.Screen name="StationList" component={StationListScreen} />
          <Stack.Screen name="AddStation" component={AddStationScreen} />
          <Stack.Screen name="Alerts" component={AlertsScreen} />
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
        </Stack.Group>
      )}
      <Stack.Group
        navigationKey={navigationKey}
        screenLayout={({ route, children }) => (
          <StationLayout serial={(route.params as StationParams).serial}>
            {children}
          </StationLayout>
        )}
      >
        <Stack.Screen name="Dashboard" component={DashboardScreen} />
        <Stack.Screen name="Ports" component={PortsScreen} />
        <Stack.Screen
          name="ChargingProfile"
          component={ChargingProfileScreen}
        />
        <Stack.Screen name="History" component={HistoryScreen} />
        <Stack.Screen name="AlertSettings" component={AlertSettingsScreen} />
        <Stack.Screen name="Firmware" component={FirmwareScreen} />
        <Stack.Screen name="DeviceInfo" component={DeviceInfoScreen} />
      </Stack.Group>
      <Stack.Group navigationKey={navigationKey}>
        <Stack.Screen name="DirectConnect" component={DirectConnectScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="ReleaseNotes" component={ReleaseNotesScreen} />
        <Stack.Screen name="Help" component={HelpScreen} />
        <Stack.Screen name="HelpArticle" component={HelpArticleScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
