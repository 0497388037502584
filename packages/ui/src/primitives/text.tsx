import { styled, Text as TamaguiText } from "@tamagui/core";

export const Text = styled(TamaguiText, {
  color: "$text",
  fontFamily: "$body",
  fontSize: 15,
  lineHeight: 21,
  variants: {
    variant: {
      display: { fontFamily: "$heading", fontSize: 30, lineHeight: 36 },
      title: { fontFamily: "$heading", fontSize: 23, lineHeight: 29 },
      heading: { fontFamily: "$heading", fontSize: 20, lineHeight: 26 },
      button: { fontFamily: "$strong", fontSize: 16, lineHeight: 21 },
      strong: { fontFamily: "$strong" },
      label: { fontFamily: "$strong", fontSize: 13, lineHeight: 18, color: "$textMuted" },
      caption: { fontSize: 13, lineHeight: 18, color: "$textMuted" },
      badge: { fontFamily: "$strong", fontSize: 12, lineHeight: 16 },
    },
  } as const,
});
