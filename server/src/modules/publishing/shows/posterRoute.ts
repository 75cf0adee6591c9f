import sharp from "sharp";
import { z } from "zod";
import { defineRoute } from "../../../http/defineRoute.ts";
import { ApiError, type ErrorDefinition } from "../../../http/errors.ts";
import { recordAudit } from "../../audit/recordAudit.ts";
import {
  getPosterUrl,
  type PosterImages,
  resizePoster,
  storePoster,
} from "../../catalog/posters.ts";
import { runStaffTransaction } from "../staffTransaction.ts";

const MAX_POSTER_BYTES = 15 * 1024 * 1024;
const ACCEPTED_FORMATS = ["jpeg", "png", "webp"];

const unsupportedPosterError: ErrorDefinition = {
  status: 400,
  code: "unsupported_poster",
  messages: {
    kk: "Бұл файл постерге жарамайды. JPEG, PNG немесе WebP суретін жүктеңіз.",
    ru: "Этот файл не подходит для постера. Загрузите изображение JPEG, PNG или WebP.",
    en: "This file can't be a poster. Upload a JPEG, PNG or WebP image.",
  },
};

/** Detects the format from the content, not the file name. Returns null for another format or a damaged image. */
async function decodePoster(content: Buffer): Promise<PosterImages | null> {
  try {
    const { format } = await sharp(content).metadata();
    return ACCEPTED_FORMATS.includes(format) ? await resizePoster(content) : null;
  } catch {
    return null;
  }
}

export const posterRoute = defineRoute({
  operationId: "uploadPoster",
  summary: "Store a JPEG, PNG or WebP image of up to 15 MB, for use as a show's posterId",
  method: "post",
  path: "/staff/posters",
  access: ["admin"],
  bodyFormat: { type: "upload", maxBytes: MAX_POSTER_BYTES },
  response: { status: 201, schema: z.object({ id: z.string(), url: z.string() }) },
  async handle(request) {
    const images = await decodePoster(request.file.content);
    if (!images) throw new ApiError(unsupportedPosterError);
    return runStaffTransaction(request, async (tx, author) => {
      const id = await storePoster(tx, images, author.now);
      await recordAudit(tx, { ...author, action: "poster.upload", entityId: id });
      return { id, url: getPosterUrl(request.context.config.PUBLIC_URL, id, "thumbnail") };
    });
  },
});
