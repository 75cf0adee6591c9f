import { writeFile } from "node:fs/promises";
import { createOpenApiDocument } from "../http/openApi.ts";
import { routes } from "../routes.ts";

const outputUrl = new URL("../../openapi.json", import.meta.url);

await writeFile(outputUrl, `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`);
