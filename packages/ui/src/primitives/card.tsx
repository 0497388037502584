import { styled, View } from "@tamagui/core";

export const Card = styled(View, {
  backgroundColor: "$surface",
  borderColor: "$border",
  borderWidth: 1,
  borderRadius: "$card",
  padding: 16,
  gap: 12,
  overflow: "hidden",
});
