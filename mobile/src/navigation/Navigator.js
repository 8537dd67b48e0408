import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  getFocusedRouteNameFromRoute,
} from '@react-navigation/native';
import { memo, useCallback, useEffect, useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { AboveKeyboard } from '../components/common/AboveKeyboard.js';
import { DoubleTapGuard } from '../components/common/DoubleTapGuard.js';
import { ErrorBoundary } from '../components/common/ErrorBoundary.js';
import { latePart, lateScreen } from '../components/common/latePart.js';
import { View } from '../components/common/views.js';
import { useColors } from '../hooks/useColors.js';
import { linkSource } from '../platform/system.js';
import { SessionScreen } from '../screens/details/SessionScreen.js';
import { TimelineScreen } from '../screens/timeline/TimelineScreen.js';
import { listen } from '../store/listen.js';
import { changesRequested } from '../store/program/changesSlice.js';
import { createBottomTabNavigator, createStackNavigator } from './navigators.js';
import { pushOnce } from './pushOnce.js';
import { PAGES, TABS, linkConfig, stateFromPath } from './routes.js';
import { TabBar } from './TabBar.js';
import { useBackClosesOverlay } from './useBackClosesOverlay.js';

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();
const ReminderBanner = latePart('ReminderBanner');
const TagPickerHost = latePart('TagPickerHost');
const Banners = latePart('Banners');
const ToastHost = latePart('ToastHost');
const UnlockSheet = latePart('UnlockSheet');

const screens = {
  ...Object.fromEntries(Object.keys({ ...TABS, ...PAGES }).map((name) => [name, lateScreen(name)])),
  Timeline: TimelineScreen,
  // On a first visit this is where the first tap leads, and it must not wait for the late parts.
  Session: SessionScreen,
};

// Each screen draws its own header.
const OPTIONS = { headerShown: false };
const NO_DOCUMENT_TITLE = { enabled: false };
const noTabBar = () => null;
const guarded = ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>;

function Tabs() {
  return (
    <Tab.Navigator backBehavior="fullHistory" tabBar={noTabBar} screenOptions={OPTIONS} screenLayout={guarded}>
      {Object.keys(TABS).map((name) => (
        <Tab.Screen key={name} name={name} component={screens[name]} />
      ))}
    </Tab.Navigator>
  );
}

function Frame({ state, navigation, children }) {
  const dispatch = useDispatch();
  useEffect(() => dispatch(listen([changesRequested], () => navigation.navigate('Changes'))), [dispatch, navigation]);
  useBackClosesOverlay();
  const showTab = useCallback(
    (screen) => navigation.dispatch(StackActions.popTo('Tabs', { screen, merge: true })),
    [navigation],
  );
  return (
    <View className="flex-1">
      <AboveKeyboard>
        <View role="main" className="flex-1">
          {children}
          <DoubleTapGuard key={state.routes[state.index].key} />
          <ToastHost />
        </View>
        <Banners route={state.routes[state.index]} navigation={navigation} />
      </AboveKeyboard>
      <ReminderBanner onOpen={navigation.push} />
      <TabBar current={getFocusedRouteNameFromRoute(state.routes[0]) ?? 'Timeline'} onSelect={showTab} />
      <UnlockSheet />
      <TagPickerHost />
    </View>
  );
}

const framed = (props) => <Frame {...props} />;

export const Navigator = memo(function Navigator({ followsLinks = true, onReady }) {
  const colors = useColors();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } }),
    [colors],
  );
  const [linking] = useState(() => ({ ...linkSource(), config: linkConfig, getStateFromPath: stateFromPath }));
  return (
    <NavigationContainer
      linking={followsLinks ? linking : undefined}
      theme={theme}
      documentTitle={NO_DOCUMENT_TITLE}
      onReady={onReady}
    >
      <Stack.Navigator UNSTABLE_router={pushOnce} layout={framed} screenLayout={guarded} screenOptions={OPTIONS}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {Object.keys(PAGES).map((name) => (
          <Stack.Screen key={name} name={name} component={screens[name]} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
