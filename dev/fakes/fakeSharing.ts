import { Asset } from "expo-asset";
import type { PdfDocument, SharedLink, SharingService } from "@/services/sharing";

export type FakeSharing = SharingService & {
  sharedLinks: SharedLink[];
  sharedDocuments: PdfDocument[];
  printedDocuments: PdfDocument[];
};

export function createFakeSharing(
  readAssetAsBase64: SharingService["readAssetAsBase64"] = async () => "",
): FakeSharing {
  const sharing: FakeSharing = {
    sharedLinks: [],
    sharedDocuments: [],
    printedDocuments: [],
    shareLink: async (link) => void sharing.sharedLinks.push(link),
    sharePdf: async (document) => void sharing.sharedDocuments.push(document),
    printPdf: async (document) => void sharing.printedDocuments.push(document),
    async deletePdfFiles() {
      sharing.sharedDocuments = [];
      sharing.printedDocuments = [];
    },
    readAssetAsBase64,
  };
  return sharing;
}

/** In a browser an asset is a URL, not a file. */
export async function fetchAssetAsBase64(assetId: number): Promise<string> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
}
