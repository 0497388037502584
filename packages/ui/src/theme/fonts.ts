/** Android selects a weight of a custom font by family name, so each weight is a family. */
export const FONT_FAMILIES = {
  body: "Montserrat_500Medium",
  strong: "Montserrat_600SemiBold",
  heading: "Montserrat_700Bold",
};
