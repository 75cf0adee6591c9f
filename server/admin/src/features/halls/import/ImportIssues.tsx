import { Alert, AlertTitle, Box } from "@mui/material";
import type { ReactElement } from "react";
import { useTranslate } from "react-admin";
import type { HallImportIssue, HallImportResult } from "../../../api/generated/types.gen.ts";

export function ImportIssues({
  result: { issues, issueCount },
}: {
  result: HallImportResult;
}): ReactElement {
  const translate = useTranslate();
  const needsMapping = issues.every((issue) => issue.code === "missing_column");

  function describeIssue({ code, line, firstLine, field, ...values }: HallImportIssue): string {
    const text = translate(`halls.import.issues.${code}`, {
      ...values,
      field: field && translate(`halls.fields.${field}`),
    });
    if (line === undefined) return text;
    return translate(`halls.import.${firstLine ? "atLines" : "atLine"}`, { line, firstLine, text });
  }

  return (
    <Alert
      severity={needsMapping ? "warning" : "error"}
      sx={{ "& .MuiAlert-message": { flex: 1 } }}
    >
      <AlertTitle>
        {translate(needsMapping ? "halls.import.needsMapping" : "halls.import.failed")}
      </AlertTitle>
      <Box component="ul" sx={{ m: 0, pl: 2.5, maxHeight: 220, overflowY: "auto" }}>
        {issues.map((issue, index) => (
          <li key={index}>{describeIssue(issue)}</li>
        ))}
        {issueCount > issues.length && (
          <li>{translate("halls.moreItems", { count: issueCount - issues.length })}</li>
        )}
      </Box>
    </Alert>
  );
}
