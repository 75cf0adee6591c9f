import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useSession } from "@/hooks/useSession";
import { getErrorCode } from "./errors";
import {
  getPostingStatusOptions,
  getProfileQueryKey,
  listAuthorBlocksOptions,
  listMyBadgesQueryKey,
  listMyPointsEntriesQueryKey,
  listPostsInfiniteOptions,
  listPostsInfiniteQueryKey,
  listPostsOptions,
} from "./generated/@tanstack/react-query.gen";
import {
  acceptPostingRules,
  blockPostAuthor,
  createPost,
  deleteAuthorBlock,
  deletePost,
  reportPost,
} from "./generated/sdk.gen";
import type { AuthorBlock, Post, PostInput, PostingStatus, PostPage } from "./generated/types.gen";
import { PERSIST_PRIVATE } from "./queryClient";
import { selectItems } from "./selectItems";
import { useViewerQueryOptions } from "./useViewerQueryOptions";

export type Discussion = { posts: Post[]; total: number };

/** Matches the pages and the count of every show. */
const allPostsKey = [{ _id: "listPosts" }];

function joinPages({ pages }: InfiniteData<PostPage>): Discussion {
  return { posts: pages.flatMap((page) => page.items), total: pages[0]?.total ?? 0 };
}

/** Shows a write at once; the refetch then corrects the total and the viewer's rewards. */
function updateCachedPosts(
  queryClient: QueryClient,
  showId: string,
  getItems: (items: Post[], pageIndex: number) => Post[],
): void {
  queryClient.setQueryData<InfiniteData<PostPage>>(
    listPostsInfiniteQueryKey({ path: { id: showId } }),
    (cached) =>
      cached && {
        ...cached,
        pages: cached.pages.map((page, index) => ({ ...page, items: getItems(page.items, index) })),
      },
  );
  const rewardKeys = [getProfileQueryKey(), listMyBadgesQueryKey(), listMyPointsEntriesQueryKey()];
  for (const queryKey of [allPostsKey, ...rewardKeys]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

async function refetchAfterBlockChange(queryClient: QueryClient): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({ queryKey: allPostsKey }),
    queryClient.invalidateQueries({ queryKey: listAuthorBlocksOptions().queryKey }),
  ]);
}

/** Newest first. Private, because the response marks own posts and omits blocked authors. */
export function useDiscussion(showId: string): UseInfiniteQueryResult<Discussion> {
  return useInfiniteQuery({
    ...listPostsInfiniteOptions({ path: { id: showId } }),
    ...PERSIST_PRIVATE,
    staleTime: 0,
    initialPageParam: { path: { id: showId } },
    getNextPageParam: (page) => page.nextCursor,
    select: joinPages,
  });
}

/** Undefined until the count has loaded. */
export function usePostCount(showId: string): number | undefined {
  const options = listPostsOptions({ path: { id: showId }, query: { limit: 1 } });
  return useQuery(options).data?.total;
}

export function useCreatePost(showId: string): UseMutationResult<Post, Error, PostInput> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await createPost({ path: { id: showId }, body })).data,
    onSuccess: (post) =>
      updateCachedPosts(queryClient, showId, (items, pageIndex) => {
        const otherItems = items.filter((item) => item.id !== post.id);
        return pageIndex === 0 ? [post, ...otherItems] : otherItems;
      }),
    onError(error) {
      if (getErrorCode(error) !== "posting_suspended") return;
      void queryClient.invalidateQueries({ queryKey: getPostingStatusOptions().queryKey });
    },
  });
}

export function useDeletePost(): UseMutationResult<unknown, Error, Post> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ id }) => deletePost({ path: { id } }),
    onSuccess: (_response, { id, showId }) =>
      updateCachedPosts(queryClient, showId, (items) => items.filter((item) => item.id !== id)),
  });
}

/** Takes a post's id. */
export function useReportPost(): UseMutationResult<unknown, Error, string> {
  return useMutation({ mutationFn: (id) => reportPost({ path: { id } }) });
}

/** Takes a post's id. */
export function useBlockPostAuthor(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => blockPostAuthor({ path: { id } }),
    onSuccess: () => refetchAfterBlockChange(queryClient),
  });
}

export function useAuthorBlocks(): UseQueryResult<AuthorBlock[]> {
  return useQuery({
    ...listAuthorBlocksOptions(),
    ...useViewerQueryOptions(),
    select: selectItems,
  });
}

/** Takes a block's id. */
export function useUnblockAuthor(): UseMutationResult<unknown, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (id) => deleteAuthorBlock({ path: { id } }),
    onSuccess: () => refetchAfterBlockChange(queryClient),
  });
}

export function usePostingStatus(): UseQueryResult<PostingStatus> {
  const { isSignedIn } = useSession();
  return useQuery({ ...getPostingStatusOptions(), enabled: isSignedIn, staleTime: 0 });
}

/** Resolves with the cached status, or fetches it, as it must right after sign-in. */
export function useLoadPostingStatus(): UseMutationResult<PostingStatus, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn: () => queryClient.ensureQueryData(getPostingStatusOptions()) });
}

export function useAcceptPostingRules(): UseMutationResult<PostingStatus, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => (await acceptPostingRules()).data,
    onSuccess: (status) => queryClient.setQueryData(getPostingStatusOptions().queryKey, status),
  });
}
