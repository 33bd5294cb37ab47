import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ComponentType, ReactNode} from 'react';
import {useTheme} from '../../stylesheets';
import {i18next} from '../../translation';
import {CrashBoundary} from './CrashBoundary';
import {linking} from './linking';
import {navigationRef, rerouteAction} from './navigationRef';
import {SCREENS, TABS, type RegisteredScreen} from './screens';
import {TabBar} from './TabBar';
import {TABS_ROUTE, isTab, tabRoute} from './tabs';

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

// Each screen draws its own header, which is then the same in a browser.
const NO_HEADER = {headerShown: false};
// The edge alone goes back, which leaves sideways swipes to the screens.
const IN_TAB = {...NO_HEADER, fullScreenGestureEnabled: false};
const SLIDE_UP = {animation: 'slide_from_bottom'} as const;
const DOCUMENT_TITLE = {
  formatter: (options?: {title?: string}) =>
    [options?.title, i18next.t('common.appName')].filter(Boolean).join(' · '),
};

const guarded = ({children}: {children: ReactNode}) => (
  <CrashBoundary>{children}</CrashBoundary>
);
const tabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

const stackScreen = ({name, screen, fullScreen}: RegisteredScreen) => (
  <Stack.Screen
    key={name}
    name={name}
    getComponent={screen as () => ComponentType}
    options={fullScreen ? SLIDE_UP : undefined}
  />
);

const fullScreens = SCREENS.filter(each => each.fullScreen).map(stackScreen);
const sharedScreens = SCREENS.filter(
  each => !each.fullScreen && !isTab(each.name),
).map(stackScreen);

const tabScreens = TABS.map(first => {
  const TabStack = () => (
    <Stack.Navigator screenOptions={IN_TAB} screenLayout={guarded}>
      {stackScreen(first)}
      {sharedScreens}
    </Stack.Navigator>
  );
  const name = tabRoute(first.home);
  return <Tabs.Screen key={name} name={name} component={TabStack} />;
});

const TabNavigator = () => (
  <Tabs.Navigator screenOptions={NO_HEADER} tabBar={tabBar}>
    {tabScreens}
  </Tabs.Navigator>
);

// The address that started the app is followed once, not again by the next
// diver who signs in.
let startState: InitialState | undefined;
const forgetStartAddress = () => {
  startState = {routes: [{name: TABS_ROUTE}]};
};

export function SignedInNavigator() {
  const {dark} = useTheme();
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      initialState={startState}
      onReady={forgetStartAddress}
      theme={dark ? DarkTheme : DefaultTheme}
      documentTitle={DOCUMENT_TITLE}
      onUnhandledAction={rerouteAction}>
      <Stack.Navigator screenOptions={NO_HEADER} screenLayout={guarded}>
        <Stack.Screen name={TABS_ROUTE} component={TabNavigator} />
        {fullScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
