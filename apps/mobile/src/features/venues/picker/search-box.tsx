import { MAX_NAME_LENGTH } from "@squadsheet/domain";
import { IconButton, TextBox, YStack } from "@squadsheet/ui";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

export function SearchBox({
  query,
  onChange,
}: {
  query: string;
  onChange: (query: string) => void;
}): ReactElement {
  const { t } = useTranslation("venues");
  return (
    <TextBox
      aria-label={t("picker.search")}
      placeholder={t("picker.searchPlaceholder")}
      icon={Search}
      value={query}
      onChangeText={onChange}
      maxLength={MAX_NAME_LENGTH}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        query !== "" && (
          <YStack marginRight={-12}>
            <IconButton
              icon={X}
              color="text"
              label={t("picker.clearSearch")}
              onPress={() => onChange("")}
            />
          </YStack>
        )
      }
    />
  );
}
