import type { ErrorDefinition } from "../../http/errors.ts";

export const checkInErrors = {
  notUndoable: {
    status: 409,
    code: "check_in_not_undoable",
    messages: {
      kk: "Бұл сканерлеуді болдырмау мүмкін емес: билет қабылданбаған немесе қайтарылған.",
      ru: "Этот проход нельзя отменить: билет не был принят или уже возвращён.",
      en: "This scan can't be undone: the ticket wasn't admitted or has been refunded.",
    },
  },
} satisfies Record<string, ErrorDefinition>;
