import { Share } from "react-native";
import { nativeSharing } from "@/adapters/native/native-sharing";

it("passes the text as message, the only content field that Android sends", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });

  await nativeSharing.shareText("https://api.gawla.test/share/gyms/1");

  expect(share).toHaveBeenCalledWith({ message: "https://api.gawla.test/share/gyms/1" });
});
