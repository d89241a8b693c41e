import { createDrawerNavigator } from '@react-navigation/drawer';
import {
  DarkTheme,
  DefaultTheme,
  getFocusedRouteNameFromRoute,
  NavigationContainer,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUser } from '../hooks/useUser';
import { useTheme } from '../theme/ThemeContext';
import { DrawerMenu } from './DrawerMenu';
import { MainStack } from './MainStack';

const Drawer = createDrawerNavigator();

export function Routes(): ReactElement {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const isSignedIn = useUser() !== null;
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      theme={{
        ...baseTheme,
        colors: {
          ...baseTheme.colors,
          background: colors.background,
          card: colors.card,
        },
      }}
    >
      <Drawer.Navigator
        drawerContent={({ navigation }) => (
          <DrawerMenu navigation={navigation} />
        )}
        screenOptions={{
          headerShown: false,
          drawerType: 'front',
          drawerStyle: styles.drawer,
          overlayColor: colors.scrim,
          overlayAccessibilityLabel: t('components.close'),
        }}
      >
        <Drawer.Screen
          name="Main"
          component={MainStack}
          options={({ route }) => ({
            swipeEnabled:
              isSignedIn &&
              (getFocusedRouteNameFromRoute(route) ?? 'StationList') ===
                'StationList',
          })}
        />
      </Drawer.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  drawer: { width: 300 },
});
