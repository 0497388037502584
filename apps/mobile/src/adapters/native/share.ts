import { Share } from "react-native";

import type { ShareAdapter } from "../types";

export const nativeShare: ShareAdapter = {
  async shareText(text) {
    // Without `anchor`, React Native centres the iPad popover on the screen.
    await Share.share({ message: text });
  },
};
