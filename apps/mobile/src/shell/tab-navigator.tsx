import { FONT_FAMILIES, Icon, Text, useThemeColors } from "@squadsheet/ui";
import { Tabs } from "expo-router/js-tabs";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChartNoAxesColumn from "lucide-react-native/icons/chart-no-axes-column";
import Settings from "lucide-react-native/icons/settings";
import Users from "lucide-react-native/icons/users";
import { type ReactElement, type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { useReminderNavigation } from "./use-reminder-navigation";

const TAB_BAR_HEIGHT = 56;
const HEADER_HEIGHT = 56;

const TABS = [
  { routeName: "index", titleKey: "tabs.matches", icon: CalendarDays },
  { routeName: "teams", titleKey: "tabs.teams", icon: Users },
  { routeName: "history", titleKey: "tabs.history", icon: ChartNoAxesColumn },
  { routeName: "settings", titleKey: "tabs.settings", icon: Settings },
] as const;

/** The tab bar covers the bottom safe area, so a tab's content must not clear it again. */
function TabInsetsProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const tabInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return <SafeAreaInsetsContext value={tabInsets}>{children}</SafeAreaInsetsContext>;
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  useReminderNavigation();
  return (
    <Tabs
      screenLayout={({ children }) => <TabInsetsProvider>{children}</TabInsetsProvider>}
      screenOptions={{
        headerShadowVisible: false,
        headerRightContainerStyle: { paddingRight: 6 },
        headerStyle: { height: HEADER_HEIGHT + insets.top },
        headerTitleAlign: "left",
        headerTitle: ({ children }) => (
          <Text role="heading" variant="display" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {children}
          </Text>
        ),
        tabBarActiveTintColor: colors.primaryText,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelStyle: { fontFamily: FONT_FAMILIES.strong, fontWeight: "normal", fontSize: 11 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, backgroundColor: colors.surface },
      }}
    >
      {TABS.map(({ routeName, titleKey, icon }) => (
        <Tabs.Screen
          key={routeName}
          name={routeName}
          options={{
            title: t(titleKey),
            // The default on iOS appends "tab, 1 of 4" in English.
            tabBarAccessibilityLabel: t(titleKey),
            tabBarIcon: ({ focused }) => (
              <Icon icon={icon} size={24} color={focused ? "primaryText" : "textMuted"} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
