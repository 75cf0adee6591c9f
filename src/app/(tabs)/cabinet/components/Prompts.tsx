import type { ReactElement } from "react";
import type { Prompt, Vote } from "@/lib/api/generated/types.gen";
import PromptCard from "./PromptCard";

type Props = { prompts: Prompt[]; votes: Vote[] };

/** One card per show, although a check-in creates a prompt of each kind. */
export default function Prompts({ prompts, votes }: Props): ReactElement {
  const showById = new Map(prompts.map((prompt) => [prompt.showId, prompt]));
  return (
    <>
      {[...showById.values()].map(({ showId, showTitle, posterThumbnailUrl }) => (
        <PromptCard
          key={showId}
          show={{ id: showId, title: showTitle, posterThumbnailUrl }}
          prompts={prompts.filter((prompt) => prompt.showId === showId)}
          hasVote={votes.some((vote) => vote.showId === showId)}
        />
      ))}
    </>
  );
}
