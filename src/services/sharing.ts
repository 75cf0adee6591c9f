import { Asset } from "expo-asset";
import { Directory, File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Platform, Share } from "react-native";

export type SharedLink = { title: string; url: string };
export type PdfDocument = { html: string; fileName: string };

export type SharingService = {
  shareLink: (link: SharedLink) => Promise<void>;
  sharePdf: (document: PdfDocument) => Promise<void>;
  printPdf: (document: PdfDocument) => Promise<void>;
  /** Deletes the PDF files, which hold working QR codes. */
  deletePdfFiles: () => Promise<void>;
  /** The print engine cannot load the app's files, so a document embeds its fonts. */
  readAssetAsBase64: (assetId: number) => Promise<string>;
};

const A4_SIZE = { width: 595, height: 842 };
const IOS_PRINT_CANCELLED_CODE = "ERR_PRINT_INCOMPLETE";

function getPdfDirectory(): Directory {
  return new Directory(Paths.cache, "tickets");
}

async function createPdfFile({ html, fileName }: PdfDocument): Promise<File> {
  const file = new File((await printToFileAsync({ html, ...A4_SIZE })).uri);
  const directory = getPdfDirectory();
  directory.create({ idempotent: true });
  const namedFile = new File(directory, fileName);
  await file.move(namedFile, { overwrite: true });
  return namedFile;
}

export const systemSharing: SharingService = {
  async shareLink({ title, url }) {
    // Android ignores `url`.
    await Share.share(
      Platform.OS === "ios" ? { message: title, url } : { title, message: `${title}\n${url}` },
    );
  },

  async sharePdf(document) {
    const { uri } = await createPdfFile(document);
    await shareAsync(uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },

  async printPdf(document) {
    const { uri } = await createPdfFile(document);
    await printAsync({ uri }).catch((error: { code?: string }) => {
      if (error.code !== IOS_PRINT_CANCELLED_CODE) throw error;
    });
  },

  async deletePdfFiles() {
    const directory = getPdfDirectory();
    if (directory.exists) directory.delete();
  },

  async readAssetAsBase64(assetId) {
    const { localUri, name } = await Asset.fromModule(assetId).downloadAsync();
    if (!localUri) throw new Error(`Asset has no local file: name=${name}`);
    return new File(localUri).base64();
  },
};
