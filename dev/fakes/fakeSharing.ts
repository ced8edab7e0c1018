import type { SystemUi } from "dev/fakes/SystemUi";
import type { Sharing } from "src/services/sharing/Sharing";

export function createFakeSharing(systemUi: SystemUi): Sharing {
  async function showShareSheet(message: string): Promise<void> {
    await systemUi.showPrompt({ title: "Share sheet", message, confirmTitle: "Close" });
  }

  return {
    shareText: showShareSheet,
    shareViewAsImage: () => showShareSheet("An image of the verse card"),
  };
}
