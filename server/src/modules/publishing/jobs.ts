import { notifyTicketHolderJob } from "./scheduleChanges/notifyTicketHolderJob.ts";
import { announceShowJob } from "./shows/announceShowJob.ts";

export const publishingJobs = [announceShowJob, notifyTicketHolderJob];
