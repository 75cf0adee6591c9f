import { readdir, readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { z } from "zod";
import { defineRoute } from "../../http/defineRoute.ts";
import { requireFound } from "../../http/errors.ts";

export const fontFamilies = ["onest", "lora"] as const;

const familySchema = z.enum(fontFamilies);
const headers = { "Cache-Control": "public, max-age=604800" };
const require = createRequire(import.meta.url);

function getPackageDirectory(family: z.infer<typeof familySchema>): string {
  return path.dirname(require.resolve(`@fontsource-variable/${family}/package.json`));
}

export const fontRoutes = [
  defineRoute({
    operationId: "getFontStylesheet",
    summary: "The font faces of a family that the public pages use",
    method: "get",
    path: "/fonts/:family/index.css",
    access: "public",
    params: z.object({ family: familySchema }),
    response: { status: 200, contentType: "text/css" },
    handle: async ({ params }) => ({
      body: await readFile(path.join(getPackageDirectory(params.family), "index.css"), "utf8"),
      headers,
    }),
  }),
  defineRoute({
    operationId: "getFontFile",
    summary: "A font file that the family's stylesheet names",
    method: "get",
    path: "/fonts/:family/files/:fileName",
    access: "public",
    params: z.object({ family: familySchema, fileName: z.string() }),
    response: { status: 200, contentType: "font/woff2" },
    async handle({ params }) {
      const directory = path.join(getPackageDirectory(params.family), "files");
      const fileName = (await readdir(directory)).find((name) => name === params.fileName);
      return { body: await readFile(path.join(directory, requireFound(fileName))), headers };
    },
  }),
];
