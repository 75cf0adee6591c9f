import FileDownloadOutlined from "@mui/icons-material/FileDownloadOutlined";
import { Button } from "@mui/material";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useNotify, useTranslate } from "react-admin";
import { exportLedger } from "../../api/generated/sdk.gen.ts";
import type { ExportLedgerData } from "../../api/generated/types.gen.ts";

type LedgerFilter = ExportLedgerData["query"];

async function downloadLedger(filter: LedgerFilter): Promise<void> {
  // As a blob, because decoding to text drops the byte order mark that Excel needs.
  const { data } = await exportLedger({ query: filter, parseAs: "blob" });
  const link = document.createElement("a");
  link.href = URL.createObjectURL(new Blob([data]));
  link.download = `sahna-ledger-${filter.from}-${filter.to}.csv`;
  link.click();
  URL.revokeObjectURL(link.href);
}

export function ExportButton({ filter }: { filter: LedgerFilter }): ReactElement {
  const translate = useTranslate();
  const notify = useNotify();
  const download = useMutation({
    mutationFn: downloadLedger,
    onError: () => notify("reports.ledger.exportFailed", { type: "error" }),
  });
  return (
    <Button
      variant="contained"
      startIcon={<FileDownloadOutlined />}
      loading={download.isPending}
      loadingPosition="start"
      onClick={() => download.mutate(filter)}
    >
      {translate("reports.ledger.export")}
    </Button>
  );
}
