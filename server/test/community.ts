import { createId } from "../src/lib/ids.ts";
import type { Post, PostPage } from "../src/modules/discussions/schemas.ts";
import type { StaffThread, ThreadInput } from "../src/modules/support/schemas.ts";
import type { TestApp } from "./createTestApp.ts";
import { createShow, createViewer, type TestViewer } from "./factories.ts";

type PostOptions = { viewer?: TestViewer; showId?: string; text?: string };

/** Posts through the API. Creates the viewer and the show that it is not given. */
export async function createPost(app: TestApp, options: PostOptions = {}) {
  const viewer = options.viewer ?? (await createViewer(app));
  const showId = options.showId ?? (await createShow(app)).id;
  const response = await app
    .request(viewer)
    .post(`/shows/${showId}/posts`)
    .send({ id: createId(), text: options.text ?? "A fine evening" })
    .expect(201);
  return { viewer, showId, post: response.body as Post };
}

export async function getPostPage(
  app: TestApp,
  showId: string,
  { viewer, ...query }: { viewer?: TestViewer; cursor?: string; limit?: number } = {},
): Promise<PostPage> {
  return (await app.request(viewer).get(`/shows/${showId}/posts`).query(query).expect(200)).body;
}

/** Writes to support through the API. Creates the viewer unless it is given. */
export async function createSupportThread(
  app: TestApp,
  { viewer: givenViewer, ...input }: Partial<ThreadInput> & { viewer?: TestViewer } = {},
) {
  const viewer = givenViewer ?? (await createViewer(app));
  const response = await app
    .request(viewer)
    .post("/support/threads")
    .send({ id: createId(), topic: "ticket", text: "Where is my ticket?", ...input })
    .expect(201);
  return { viewer, thread: response.body as StaffThread };
}
