import DescriptionOutlined from "@mui/icons-material/DescriptionOutlined";
import { Avatar, Box, Button, Stack, Typography } from "@mui/material";
import { type ChangeEvent, type DragEvent, type ReactElement, type ReactNode, useRef } from "react";
import { useTranslate } from "react-admin";
import { radii } from "../../../theme/tokens.ts";
import { useColors } from "../../../theme/useColors.ts";

type Props = { fileName?: string; onFile: (file: File) => void; children?: ReactNode };

export function FileDropZone({ fileName, onFile, children }: Props): ReactElement {
  const translate = useTranslate();
  const colors = useColors();
  const inputRef = useRef<HTMLInputElement>(null);

  function handleChange({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (file) onFile(file);
    // Lets the same file be chosen again after it is corrected.
    target.value = "";
  }

  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    const file = event.dataTransfer.files[0];
    if (file) onFile(file);
  }

  return (
    <Stack
      direction="row"
      alignItems="center"
      flexWrap="wrap"
      gap={2}
      onDragOver={(event) => event.preventDefault()}
      onDrop={handleDrop}
      sx={{
        px: 2,
        py: fileName ? 1.5 : 5,
        border: `1.5px dashed ${colors.inputBorder}`,
        borderRadius: `${radii.medium}px`,
        bgcolor: colors.background,
      }}
    >
      <Avatar sx={{ width: 48, height: 48, bgcolor: colors.brandTint, color: colors.price }}>
        <DescriptionOutlined />
      </Avatar>
      <Box sx={{ flex: "1 1 240px", overflowWrap: "anywhere" }}>
        <Typography fontWeight={700}>{fileName ?? translate("halls.import.drop")}</Typography>
        <Typography variant="body2" color="textSecondary">
          {translate(fileName ? "halls.import.limits" : "halls.import.formats")}
        </Typography>
      </Box>
      {children}
      <Button variant="outlined" onClick={() => inputRef.current?.click()}>
        {translate(fileName ? "halls.import.chooseAnother" : "halls.import.choose")}
      </Button>
      <input
        ref={inputRef}
        hidden
        type="file"
        accept=".csv,.tsv,.txt,.xlsx,.json"
        aria-label={translate("halls.import.file")}
        onChange={handleChange}
      />
    </Stack>
  );
}
