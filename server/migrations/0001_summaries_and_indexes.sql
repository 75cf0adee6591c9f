CREATE TABLE `ledger_days` (
	`date` date NOT NULL,
	`payment_count` int NOT NULL,
	`payment_kzt` bigint NOT NULL,
	`refund_count` int NOT NULL,
	`refund_kzt` bigint NOT NULL,
	CONSTRAINT `ledger_days_date` PRIMARY KEY(`date`)
);
--> statement-breakpoint
CREATE INDEX `hall_seats_summary` ON `hall_seats` (`hall_id`,`section`,`zone`,`y`);--> statement-breakpoint
CREATE INDEX `vote_totals_shard` ON `vote_totals` (`shard`);