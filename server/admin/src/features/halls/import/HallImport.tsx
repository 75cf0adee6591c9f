import { Alert, LinearProgress, Stack } from "@mui/material";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslate } from "react-admin";
import { MAX_FILE_BYTES } from "../../../../../src/modules/halls/plan/plannedSeat.ts";
import { previewHallFile } from "../../../api/generated/sdk.gen.ts";
import type { HallImportResult, PlannedSeat } from "../../../api/generated/types.gen.ts";
import { type ColumnMapping, ColumnMappingTable } from "./ColumnMappingTable.tsx";
import { type Encoding, EncodingSelect } from "./EncodingSelect.tsx";
import { FileDropZone } from "./FileDropZone.tsx";
import { ImportIssues } from "./ImportIssues.tsx";

type ImportRequest = { file: File; mapping?: ColumnMapping; encoding?: Encoding };

async function previewFile({ file, mapping, encoding }: ImportRequest): Promise<HallImportResult> {
  if (file.size > MAX_FILE_BYTES)
    return { seats: [], issues: [{ code: "file_too_large" }], issueCount: 1 };
  const { data } = await previewHallFile({ body: { file }, query: { ...mapping, encoding } });
  return data;
}

export function HallImport({ onPlan }: { onPlan: (seats: PlannedSeat[]) => void }): ReactElement {
  const translate = useTranslate();
  // Kept apart from the mutation, so that the mapping stays visible while it is applied.
  const [result, setResult] = useState<HallImportResult>();
  const preview = useMutation({ mutationFn: previewFile });
  const request = preview.variables;

  function sendRequest(newRequest: ImportRequest): void {
    // A callback given to `mutate` runs only for the latest call.
    preview.mutate(newRequest, {
      onSuccess: (newResult) => {
        setResult(newResult);
        if (newResult.issueCount === 0) onPlan(newResult.seats);
      },
    });
  }

  function selectFile(file: File): void {
    setResult(undefined);
    sendRequest({ file });
  }

  return (
    <Stack spacing={1.5} useFlexGap>
      <FileDropZone fileName={request?.file.name} onFile={selectFile}>
        {request && result?.encoding && (
          <EncodingSelect
            value={request.encoding ?? result.encoding}
            onChange={(encoding) => sendRequest({ ...request, encoding })}
          />
        )}
      </FileDropZone>
      {preview.isPending && <LinearProgress aria-label={translate("common.loading")} />}
      {preview.error && <Alert severity="error">{preview.error.message}</Alert>}
      {result && result.issueCount > 0 && <ImportIssues result={result} />}
      {request && result?.table && (
        <ColumnMappingTable
          columns={result.table.columns}
          mapping={request.mapping ?? result.table.mapping}
          onChange={(mapping) => sendRequest({ ...request, mapping })}
        />
      )}
    </Stack>
  );
}
