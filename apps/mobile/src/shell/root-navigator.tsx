import { FONT_FAMILIES, useThemeColors, useThemeName } from "@squadsheet/ui";
import { DefaultTheme, Stack, type Theme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OperationRefusalSheet } from "../features/polls/operation-refusal-sheet";
import { UnreadableRecordsSheet, WriteFailureBanner } from "./storage-alerts";

function useNavigationTheme(): Theme {
  const { primaryText, background, text, border, dangerText } = useThemeColors();
  return {
    fonts: DefaultTheme.fonts,
    dark: useThemeName() === "dark",
    colors: {
      primary: primaryText,
      background,
      card: background,
      text,
      border,
      notification: dangerText,
    },
  };
}

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();

  return (
    <ThemeProvider value={useNavigationTheme()}>
      <StatusBar style="auto" />
      <Stack
        screenOptions={{
          headerBackButtonDisplayMode: "minimal",
          headerBackTitle: t("actions.back"),
          headerShadowVisible: false,
          headerTintColor: colors.primaryText,
          headerTitleAlign: "center",
          headerTitleStyle: {
            fontFamily: FONT_FAMILIES.strong,
            fontWeight: "normal",
            fontSize: 17,
            color: colors.text,
          },
        }}
      >
        <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
      </Stack>
      <WriteFailureBanner />
      <UnreadableRecordsSheet />
      <OperationRefusalSheet />
    </ThemeProvider>
  );
}
