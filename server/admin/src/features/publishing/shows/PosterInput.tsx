import FileUploadOutlined from "@mui/icons-material/FileUploadOutlined";
import { Alert, Button, Stack, Typography } from "@mui/material";
import { useMutation } from "@tanstack/react-query";
import { type ChangeEvent, type ReactElement, useRef } from "react";
import { useInput, useTranslate } from "react-admin";
import { uploadPoster } from "../../../api/generated/sdk.gen.ts";
import { Poster } from "./Poster.tsx";

export function PosterInput(): ReactElement {
  const translate = useTranslate();
  const { field, fieldState } = useInput({ source: "posterId" });
  const fileInput = useRef<HTMLInputElement>(null);
  const { field: previewField } = useInput({ source: "posterUrl" });
  const upload = useMutation({
    mutationFn: (file: File) => uploadPoster({ body: { file } }),
    onSuccess: ({ data: poster }) => {
      field.onChange(poster.id);
      previewField.onChange(poster.url);
    },
  });
  const posterUrl: string | null = previewField.value || null;
  const errorMessage = upload.error?.message ?? fieldState.error?.message;

  function uploadSelectedFile(event: ChangeEvent<HTMLInputElement>): void {
    const file = event.target.files?.[0];
    if (file) upload.mutate(file);
    // Without the reset, choosing the same file again fires no change event.
    event.target.value = "";
  }

  return (
    <Stack spacing={1.5}>
      <Poster
        url={posterUrl}
        alt={translate("publishing.shows.poster")}
        sx={{ width: "100%", height: "auto", aspectRatio: posterUrl ? "auto" : "16 / 10" }}
      />
      <Button
        variant="outlined"
        startIcon={<FileUploadOutlined />}
        loading={upload.isPending}
        onClick={() => fileInput.current?.click()}
      >
        {translate(posterUrl ? "publishing.shows.replacePoster" : "publishing.shows.uploadPoster")}
      </Button>
      <input
        ref={fileInput}
        hidden
        type="file"
        accept="image/jpeg,image/png,image/webp"
        onChange={uploadSelectedFile}
      />
      {errorMessage && <Alert severity="error">{errorMessage}</Alert>}
      <Typography variant="caption" color="textSecondary">
        {translate("publishing.shows.posterHint")}
      </Typography>
    </Stack>
  );
}
