import { Box, Stack, Typography } from "@mui/material";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import type { StaffSupportThread } from "../../api/generated/types.gen.ts";
import { formatLocalTime } from "../../lib/formatTime.ts";
import { radii } from "../../theme/tokens.ts";
import { useColors } from "../../theme/useColors.ts";

export function MessageList({ thread }: { thread: StaffSupportThread }): ReactElement {
  const translate = useTranslate();
  const colors = useColors();
  const viewerName = thread.viewer.displayName || translate("support.viewer");

  return (
    <Stack component="ol" gap={2} m={0} mb={3} p={0}>
      {thread.messages.map(({ id, from, text, at, staffName }) => (
        <Stack key={id} component="li" gap={0.5} alignItems={from === "staff" ? "end" : "start"}>
          <Box
            sx={{
              maxWidth: "85%",
              px: 2,
              py: 1.25,
              borderRadius: `${radii.large}px`,
              bgcolor: from === "staff" ? colors.linkTint : colors.mutedSurface,
              whiteSpace: "pre-wrap",
              overflowWrap: "anywhere",
            }}
          >
            {text}
          </Box>
          <Typography variant="caption" color="textSecondary" px={0.5}>
            {`${staffName ?? viewerName} · ${formatLocalTime(at)}`}
          </Typography>
        </Stack>
      ))}
    </Stack>
  );
}
