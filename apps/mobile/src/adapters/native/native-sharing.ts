import { Share } from "react-native";
import type { Sharing } from "@/adapters/sharing";

export const nativeSharing: Sharing = {
  shareText: async (text) => {
    await Share.share({ message: text });
  },
};
