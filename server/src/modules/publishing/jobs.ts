import { notifyTicketHolderJob } from "./scheduleChanges/notifyTicketHolderJob.ts";
import { announceShowJob } from "./shows/announceShowJob.ts";
import { deleteUnusedPostersTask } from "./shows/deleteUnusedPosters.ts";

export const publishingJobs = [announceShowJob, notifyTicketHolderJob];
export const publishingTasks = [deleteUnusedPostersTask];
