import UserCheck from "lucide-react-native/icons/user-check";
import UserMinus from "lucide-react-native/icons/user-minus";
import { useWindowDimensions } from "react-native";

import { ANSWER_STYLES } from "../polls/answer-badge";

export const COLUMN_ICONS = {
  calledUpCount: UserCheck,
  notCalledCount: UserMinus,
  unavailableCount: ANSWER_STYLES.unavailable.icon,
  noReplyCount: ANSWER_STYLES.none.icon,
};

export const TABLE_PADDING = 12;

/** The minimum touch target, because each column's header is a button. */
export const COUNT_COLUMN_WIDTH = 44;

/** The width of "100 %" at a font scale of 1. */
const PERCENTAGE_TEXT_WIDTH = 44;

/** Includes the table's end padding. */
export function usePercentageColumnWidth(): number {
  return PERCENTAGE_TEXT_WIDTH * useWindowDimensions().fontScale + TABLE_PADDING;
}
