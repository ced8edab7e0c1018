import { AppText } from "src/components/AppText/AppText";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, type IconName } from "src/components/Icon/Icon";
import type { TabParamList } from "src/navigation/routes";
import { useNotificationNavigation } from "src/navigation/useNotificationNavigation";
import { FeedScreen } from "src/screens/FeedScreen/FeedScreen";
import { HomeScreen } from "src/screens/HomeScreen/HomeScreen";
import { JournalScreen } from "src/screens/JournalScreen/JournalScreen";
import { PrayerScreen } from "src/screens/PrayerScreen/PrayerScreen";
import { SettingsScreen } from "src/screens/SettingsScreen/SettingsScreen";
import { size } from "src/style/layout";

const Tabs = createBottomTabNavigator<TabParamList>();

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Home: { active: "home", inactive: "home-outline" },
  Feed: { active: "book", inactive: "book-outline" },
  Prayer: { active: "flame", inactive: "flame-outline" },
  Journal: { active: "create", inactive: "create-outline" },
  Settings: { active: "settings", inactive: "settings-outline" },
};

export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets();
  useNotificationNavigation();

  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarLabelPosition: "below-icon",
        tabBarLabel: ({ focused }) => (
          <AppText
            variant="tab"
            color={focused ? "accent" : "textSecondary"}
            allowFontScaling={false}
          >
            {route.name}
          </AppText>
        ),
        tabBarStyle: { height: size.button + insets.bottom },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name][focused ? "active" : "inactive"]}
            color={focused ? "accent" : "textSecondary"}
            size={size.iconLg}
          />
        ),
      })}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Feed" component={FeedScreen} />
      <Tabs.Screen name="Prayer" component={PrayerScreen} />
      <Tabs.Screen name="Journal" component={JournalScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
