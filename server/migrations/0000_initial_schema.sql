CREATE TABLE `audit_entries` (
	`id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`staff_id` varchar(36) character set utf8mb4 collate utf8mb4_bin,
	`action` varchar(64) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`entity_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`details` mediumtext character set utf8mb4 collate utf8mb4_unicode_ci NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `audit_entries_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `rate_limits` (
	`key` varchar(96) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`count` int NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `rate_limits_key` PRIMARY KEY(`key`)
);
--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`user_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `sessions_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `sign_in_codes` (
	`address_hash` varchar(64) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`code_hash` varchar(64) character set utf8mb4 collate utf8mb4_bin,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `sign_in_codes_address_hash` PRIMARY KEY(`address_hash`)
);
--> statement-breakpoint
CREATE TABLE `staff_sessions` (
	`id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`staff_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	CONSTRAINT `staff_sessions_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `award_seasons` (
	`id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`title` mediumtext character set utf8mb4 collate utf8mb4_unicode_ci NOT NULL,
	`starts_at` datetime(3) NOT NULL,
	`ends_at` datetime(3) NOT NULL,
	`state` enum('open','finalists','closed') NOT NULL DEFAULT 'open',
	`finalist_show_ids` mediumtext character set utf8mb4 collate utf8mb4_unicode_ci NOT NULL,
	`winner_show_id` varchar(36) character set utf8mb4 collate utf8mb4_bin,
	`final_totals` mediumtext character set utf8mb4 collate utf8mb4_unicode_ci,
	`closed_at` datetime(3),
	CONSTRAINT `award_seasons_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `cities` (
	`id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`name` mediumtext character set utf8mb4 collate utf8mb4_unicode_ci NOT NULL,
	`country_code` enum('KZ','RU','KG') NOT NULL,
	`time_zone` varchar(64) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	CONSTRAINT `cities_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `hall_seats` (
	`hall_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`seat_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`section` varchar(64) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`row` varchar(64) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`number` int NOT NULL,
	`label` varchar(64) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`zone` varchar(64) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`x` int NOT NULL,
	`y` int NOT NULL,
	`is_wheelchair_space` boolean NOT NULL DEFAULT false,
	CONSTRAINT `hall_seats_hall_id_seat_id_pk` PRIMARY KEY(`hall_id`,`seat_id`)
);
--> statement-breakpoint
CREATE TABLE `halls` (
	`id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`name` mediumtext character set utf8mb4 collate utf8mb4_unicode_ci NOT NULL,
	`section_names` mediumtext character set utf8mb4 collate utf8mb4_unicode_ci NOT NULL,
	`seat_id_count` int NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `halls_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `performances` (
	`id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`show_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`city_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`hall_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`venue_name` mediumtext character set utf8mb4 collate utf8mb4_unicode_ci NOT NULL,
	`venue_address` mediumtext character set utf8mb4 collate utf8mb4_unicode_ci NOT NULL,
	`starts_at` datetime(3) NOT NULL,
	`previous_starts_at` datetime(3),
	`sales_open_at` datetime(3) NOT NULL,
	`status` enum('scheduled','rescheduled','cancelled') NOT NULL DEFAULT 'scheduled',
	`price_by_zone` mediumtext character set utf8mb4 collate utf8mb4_unicode_ci NOT NULL,
	`refund_all_requested_at` datetime(3),
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `performances_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `posters` (
	`id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`size` enum('thumbnail','full') NOT NULL,
	`jpeg` mediumblob NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `posters_id_size_pk` PRIMARY KEY(`id`,`size`)
);
--> statement-breakpoint
CREATE TABLE `shows` (
	`id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`title` mediumtext character set utf8mb4 collate utf8mb4_unicode_ci NOT NULL,
	`description` mediumtext character set utf8mb4 collate utf8mb4_unicode_ci NOT NULL,
	`cast_line` mediumtext character set utf8mb4 collate utf8mb4_unicode_ci NOT NULL,
	`poster_id` varchar(36) character set utf8mb4 collate utf8mb4_bin,
	`duration_min` int NOT NULL,
	`age_rating` enum('0+','6+','12+','14+','16+','18+') NOT NULL,
	`language` enum('kk','ru','ky','en','wordless') NOT NULL,
	`published` boolean NOT NULL DEFAULT false,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `shows_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `check_ins` (
	`id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`performance_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`ticket_id` varchar(36) character set utf8mb4 collate utf8mb4_bin,
	`staff_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`entrance` text character set utf8mb4 collate utf8mb4_unicode_ci NOT NULL,
	`result` enum('accepted','already_used','other_performance','refunded','refund_requested','cancelled','replaced','unknown') NOT NULL,
	`was_offline` boolean NOT NULL DEFAULT false,
	`scanned_at` datetime(3) NOT NULL,
	`undone_at` datetime(3),
	CONSTRAINT `check_ins_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `author_blocks` (
	`id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`user_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`author_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`post_id` varchar(36) character set utf8mb4 collate utf8mb4_bin,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `author_blocks_id` PRIMARY KEY(`id`),
	CONSTRAINT `author_blocks_user_author` UNIQUE(`user_id`,`author_id`)
);
--> statement-breakpoint
CREATE TABLE `post_authors` (
	`user_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`rules_accepted_at` datetime(3),
	`last_posted_at` datetime(3),
	`suspended_at` datetime(3),
	CONSTRAINT `post_authors_user_id` PRIMARY KEY(`user_id`)
);
--> statement-breakpoint
CREATE TABLE `post_reports` (
	`post_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`user_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`created_at` datetime(3) NOT NULL,
	`resolved_at` datetime(3),
	CONSTRAINT `post_reports_post_id_user_id_pk` PRIMARY KEY(`post_id`,`user_id`)
);
--> statement-breakpoint
CREATE TABLE `posts` (
	`id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`show_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`user_id` varchar(36) character set utf8mb4 collate utf8mb4_bin,
	`text` text character set utf8mb4 collate utf8mb4_unicode_ci NOT NULL,
	`hidden` boolean NOT NULL DEFAULT false,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `posts_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `jobs` (
	`id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`type` varchar(64) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`payload` mediumtext character set utf8mb4 collate utf8mb4_unicode_ci,
	`unique_key` varchar(128) character set utf8mb4 collate utf8mb4_bin,
	`run_at` datetime(3),
	`attempt_count` int NOT NULL DEFAULT 0,
	`created_at` datetime(3) NOT NULL,
	`finished_at` datetime(3),
	CONSTRAINT `jobs_id` PRIMARY KEY(`id`),
	CONSTRAINT `jobs_uniqueKey_unique` UNIQUE(`unique_key`)
);
--> statement-breakpoint
CREATE TABLE `devices` (
	`session_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`user_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`platform` enum('ios','android') NOT NULL,
	`registered_at` datetime(3) NOT NULL,
	CONSTRAINT `devices_session_id` PRIMARY KEY(`session_id`)
);
--> statement-breakpoint
CREATE TABLE `notifications` (
	`id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`user_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`event_key` varchar(128) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`topic` enum('new_shows','ticket_reminders','award_results','support_replies','post_show_prompts'),
	`title` mediumtext character set utf8mb4 collate utf8mb4_unicode_ci NOT NULL,
	`body` mediumtext character set utf8mb4 collate utf8mb4_unicode_ci NOT NULL,
	`target` mediumtext character set utf8mb4 collate utf8mb4_unicode_ci NOT NULL,
	`created_at` datetime(3) NOT NULL,
	`read_at` datetime(3),
	CONSTRAINT `notifications_id` PRIMARY KEY(`id`),
	CONSTRAINT `notifications_user_event` UNIQUE(`user_id`,`event_key`)
);
--> statement-breakpoint
CREATE TABLE `orders` (
	`id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`number` varchar(16) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`user_id` varchar(36) character set utf8mb4 collate utf8mb4_bin,
	`performance_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`hold_id` varchar(36) character set utf8mb4 collate utf8mb4_bin,
	`kind` enum('purchase','invitation') NOT NULL,
	`seats` mediumtext character set utf8mb4 collate utf8mb4_unicode_ci NOT NULL,
	`total_kzt` int NOT NULL,
	`status` enum('pending','paid','failed','expired','refund_requested','refunded') NOT NULL,
	`failure_reason` enum('declined','seats_unavailable','paid_too_late','performance_cancelled','account_deleted'),
	`created_at` datetime(3) NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	`paid_at` datetime(3),
	`closed_at` datetime(3),
	CONSTRAINT `orders_id` PRIMARY KEY(`id`),
	CONSTRAINT `orders_number_unique` UNIQUE(`number`)
);
--> statement-breakpoint
CREATE TABLE `payments` (
	`order_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`provider_payment_id` varchar(64) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`payment_url` text character set utf8mb4 collate utf8mb4_unicode_ci NOT NULL,
	`amount_kzt` int NOT NULL,
	`created_at` datetime(3) NOT NULL,
	`captured_at` datetime(3),
	`last_checked_at` datetime(3),
	`next_check_at` datetime(3),
	CONSTRAINT `payments_order_id` PRIMARY KEY(`order_id`),
	CONSTRAINT `payments_providerPaymentId_unique` UNIQUE(`provider_payment_id`)
);
--> statement-breakpoint
CREATE TABLE `refunds` (
	`order_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`amount_kzt` int NOT NULL,
	`cause` enum('viewer','staff','cancellation','unfulfilled') NOT NULL,
	`reason` text character set utf8mb4 collate utf8mb4_unicode_ci,
	`provider_refund_id` varchar(64) character set utf8mb4 collate utf8mb4_bin,
	`decline_count` int NOT NULL DEFAULT 0,
	`last_error_code` varchar(64) character set utf8mb4 collate utf8mb4_bin,
	`requested_at` datetime(3) NOT NULL,
	`completed_at` datetime(3),
	CONSTRAINT `refunds_order_id` PRIMARY KEY(`order_id`)
);
--> statement-breakpoint
CREATE TABLE `replaced_ticket_codes` (
	`qr_payload` varchar(32) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`code` varchar(9) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`ticket_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`replaced_at` datetime(3) NOT NULL,
	CONSTRAINT `replaced_ticket_codes_qr_payload` PRIMARY KEY(`qr_payload`),
	CONSTRAINT `replaced_ticket_codes_code_unique` UNIQUE(`code`)
);
--> statement-breakpoint
CREATE TABLE `tickets` (
	`id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`order_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`performance_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`seat_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`section` varchar(64) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`row` varchar(64) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`label` varchar(64) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`price_kzt` int NOT NULL,
	`qr_payload` varchar(32) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`code` varchar(9) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`status` enum('valid','used','refunded') NOT NULL DEFAULT 'valid',
	`refund_requested_at` datetime(3),
	`scanned_at` datetime(3),
	`entrance` text character set utf8mb4 collate utf8mb4_unicode_ci,
	CONSTRAINT `tickets_id` PRIMARY KEY(`id`),
	CONSTRAINT `tickets_qrPayload_unique` UNIQUE(`qr_payload`),
	CONSTRAINT `tickets_code_unique` UNIQUE(`code`)
);
--> statement-breakpoint
CREATE TABLE `profiles` (
	`user_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`email` varchar(254) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`display_name` text character set utf8mb4 collate utf8mb4_unicode_ci NOT NULL,
	`city_id` varchar(36) character set utf8mb4 collate utf8mb4_bin,
	`locale` enum('kk','ru','en') NOT NULL,
	`show_name_in_posts` boolean NOT NULL DEFAULT false,
	`notify_topics` mediumtext character set utf8mb4 collate utf8mb4_unicode_ci NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `profiles_user_id` PRIMARY KEY(`user_id`),
	CONSTRAINT `profiles_email_unique` UNIQUE(`email`)
);
--> statement-breakpoint
CREATE TABLE `prompts` (
	`id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`user_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`show_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`kind` enum('vote_attended','review') NOT NULL,
	`dismissed` boolean NOT NULL DEFAULT false,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `prompts_id` PRIMARY KEY(`id`),
	CONSTRAINT `prompts_user_show_kind` UNIQUE(`user_id`,`show_id`,`kind`)
);
--> statement-breakpoint
CREATE TABLE `points_entries` (
	`user_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`reason` enum('vote','ticket','ticket_refund','attendance','first_post') NOT NULL,
	`source_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`show_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`points` int NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `points_entries_user_id_reason_source_id_pk` PRIMARY KEY(`user_id`,`reason`,`source_id`)
);
--> statement-breakpoint
CREATE TABLE `seat_alerts` (
	`user_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`performance_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `seat_alerts_user_id_performance_id_pk` PRIMARY KEY(`user_id`,`performance_id`)
);
--> statement-breakpoint
CREATE TABLE `holds` (
	`id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`user_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`performance_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`seats` mediumtext character set utf8mb4 collate utf8mb4_unicode_ci NOT NULL,
	`total_kzt` int NOT NULL,
	`created_at` datetime(3) NOT NULL,
	`expires_at` datetime(3) NOT NULL,
	`ended_at` datetime(3),
	CONSTRAINT `holds_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `performance_seats` (
	`performance_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`seat_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`state` enum('free','held','sold','blocked') NOT NULL DEFAULT 'free',
	`hold_id` varchar(36) character set utf8mb4 collate utf8mb4_bin,
	`hold_user_id` varchar(36) character set utf8mb4 collate utf8mb4_bin,
	`hold_expires_at` datetime(3),
	`order_id` varchar(36) character set utf8mb4 collate utf8mb4_bin,
	`is_on_sale` boolean GENERATED ALWAYS AS ((state in ('free', 'held'))) STORED,
	CONSTRAINT `performance_seats_performance_id_seat_id_pk` PRIMARY KEY(`performance_id`,`seat_id`)
);
--> statement-breakpoint
CREATE TABLE `staff_members` (
	`id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`email` varchar(254) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`name` text character set utf8mb4 collate utf8mb4_unicode_ci NOT NULL,
	`role` enum('admin','box_office','support','scanner') NOT NULL,
	`is_active` boolean NOT NULL DEFAULT true,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `staff_members_id` PRIMARY KEY(`id`),
	CONSTRAINT `staff_members_email_unique` UNIQUE(`email`)
);
--> statement-breakpoint
CREATE TABLE `support_messages` (
	`id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`thread_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`staff_id` varchar(36) character set utf8mb4 collate utf8mb4_bin,
	`text` text character set utf8mb4 collate utf8mb4_unicode_ci NOT NULL,
	`created_at` datetime(3) NOT NULL,
	CONSTRAINT `support_messages_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `support_threads` (
	`id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`user_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`topic` enum('ticket','reschedule','order_status','refund','partnership') NOT NULL,
	`order_id` varchar(36) character set utf8mb4 collate utf8mb4_bin,
	`status` enum('open','answered','closed') NOT NULL DEFAULT 'open',
	`has_unread_reply` boolean NOT NULL DEFAULT false,
	`created_at` datetime(3) NOT NULL,
	`updated_at` datetime(3) NOT NULL,
	CONSTRAINT `support_threads_id` PRIMARY KEY(`id`)
);
--> statement-breakpoint
CREATE TABLE `vote_totals` (
	`show_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`city_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`shard` int NOT NULL,
	`score` int NOT NULL,
	`want_count` int NOT NULL,
	CONSTRAINT `vote_totals_show_id_city_id_shard_pk` PRIMARY KEY(`show_id`,`city_id`,`shard`)
);
--> statement-breakpoint
CREATE TABLE `votes` (
	`user_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`show_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`city_id` varchar(36) character set utf8mb4 collate utf8mb4_bin NOT NULL,
	`level` enum('want','with_ticket','attended') NOT NULL,
	`updated_at` datetime(3) NOT NULL,
	CONSTRAINT `votes_user_id_show_id_pk` PRIMARY KEY(`user_id`,`show_id`)
);
--> statement-breakpoint
ALTER TABLE `audit_entries` ADD CONSTRAINT `audit_entries_staff_id_staff_members_id_fk` FOREIGN KEY (`staff_id`) REFERENCES `staff_members`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `sessions` ADD CONSTRAINT `sessions_user_id_profiles_user_id_fk` FOREIGN KEY (`user_id`) REFERENCES `profiles`(`user_id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `staff_sessions` ADD CONSTRAINT `staff_sessions_staff_id_staff_members_id_fk` FOREIGN KEY (`staff_id`) REFERENCES `staff_members`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `award_seasons` ADD CONSTRAINT `award_seasons_winner_show_id_shows_id_fk` FOREIGN KEY (`winner_show_id`) REFERENCES `shows`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `hall_seats` ADD CONSTRAINT `hall_seats_hall_id_halls_id_fk` FOREIGN KEY (`hall_id`) REFERENCES `halls`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `performances` ADD CONSTRAINT `performances_show_id_shows_id_fk` FOREIGN KEY (`show_id`) REFERENCES `shows`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `performances` ADD CONSTRAINT `performances_city_id_cities_id_fk` FOREIGN KEY (`city_id`) REFERENCES `cities`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `performances` ADD CONSTRAINT `performances_hall_id_halls_id_fk` FOREIGN KEY (`hall_id`) REFERENCES `halls`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `check_ins` ADD CONSTRAINT `check_ins_ticket_id_tickets_id_fk` FOREIGN KEY (`ticket_id`) REFERENCES `tickets`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `check_ins` ADD CONSTRAINT `check_ins_staff_id_staff_members_id_fk` FOREIGN KEY (`staff_id`) REFERENCES `staff_members`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `author_blocks` ADD CONSTRAINT `author_blocks_user_id_profiles_user_id_fk` FOREIGN KEY (`user_id`) REFERENCES `profiles`(`user_id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `author_blocks` ADD CONSTRAINT `author_blocks_author_id_profiles_user_id_fk` FOREIGN KEY (`author_id`) REFERENCES `profiles`(`user_id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `author_blocks` ADD CONSTRAINT `author_blocks_post_id_posts_id_fk` FOREIGN KEY (`post_id`) REFERENCES `posts`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `post_authors` ADD CONSTRAINT `post_authors_user_id_profiles_user_id_fk` FOREIGN KEY (`user_id`) REFERENCES `profiles`(`user_id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `post_reports` ADD CONSTRAINT `post_reports_post_id_posts_id_fk` FOREIGN KEY (`post_id`) REFERENCES `posts`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `post_reports` ADD CONSTRAINT `post_reports_user_id_profiles_user_id_fk` FOREIGN KEY (`user_id`) REFERENCES `profiles`(`user_id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `posts` ADD CONSTRAINT `posts_show_id_shows_id_fk` FOREIGN KEY (`show_id`) REFERENCES `shows`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `posts` ADD CONSTRAINT `posts_user_id_profiles_user_id_fk` FOREIGN KEY (`user_id`) REFERENCES `profiles`(`user_id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `devices` ADD CONSTRAINT `devices_session_id_sessions_id_fk` FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `devices` ADD CONSTRAINT `devices_user_id_profiles_user_id_fk` FOREIGN KEY (`user_id`) REFERENCES `profiles`(`user_id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `notifications` ADD CONSTRAINT `notifications_user_id_profiles_user_id_fk` FOREIGN KEY (`user_id`) REFERENCES `profiles`(`user_id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `orders` ADD CONSTRAINT `orders_user_id_profiles_user_id_fk` FOREIGN KEY (`user_id`) REFERENCES `profiles`(`user_id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `orders` ADD CONSTRAINT `orders_performance_id_performances_id_fk` FOREIGN KEY (`performance_id`) REFERENCES `performances`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `payments` ADD CONSTRAINT `payments_order_id_orders_id_fk` FOREIGN KEY (`order_id`) REFERENCES `orders`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `refunds` ADD CONSTRAINT `refunds_order_id_orders_id_fk` FOREIGN KEY (`order_id`) REFERENCES `orders`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `replaced_ticket_codes` ADD CONSTRAINT `replaced_ticket_codes_ticket_id_tickets_id_fk` FOREIGN KEY (`ticket_id`) REFERENCES `tickets`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `tickets` ADD CONSTRAINT `tickets_order_id_orders_id_fk` FOREIGN KEY (`order_id`) REFERENCES `orders`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `profiles` ADD CONSTRAINT `profiles_city_id_cities_id_fk` FOREIGN KEY (`city_id`) REFERENCES `cities`(`id`) ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `prompts` ADD CONSTRAINT `prompts_user_id_profiles_user_id_fk` FOREIGN KEY (`user_id`) REFERENCES `profiles`(`user_id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `prompts` ADD CONSTRAINT `prompts_show_id_shows_id_fk` FOREIGN KEY (`show_id`) REFERENCES `shows`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `points_entries` ADD CONSTRAINT `points_entries_user_id_profiles_user_id_fk` FOREIGN KEY (`user_id`) REFERENCES `profiles`(`user_id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `seat_alerts` ADD CONSTRAINT `seat_alerts_user_id_profiles_user_id_fk` FOREIGN KEY (`user_id`) REFERENCES `profiles`(`user_id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `seat_alerts` ADD CONSTRAINT `seat_alerts_performance_id_performances_id_fk` FOREIGN KEY (`performance_id`) REFERENCES `performances`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `holds` ADD CONSTRAINT `holds_user_id_profiles_user_id_fk` FOREIGN KEY (`user_id`) REFERENCES `profiles`(`user_id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `performance_seats` ADD CONSTRAINT `performance_seats_performance_id_performances_id_fk` FOREIGN KEY (`performance_id`) REFERENCES `performances`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `support_messages` ADD CONSTRAINT `support_messages_thread_id_support_threads_id_fk` FOREIGN KEY (`thread_id`) REFERENCES `support_threads`(`id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `support_messages` ADD CONSTRAINT `support_messages_staff_id_staff_members_id_fk` FOREIGN KEY (`staff_id`) REFERENCES `staff_members`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `support_threads` ADD CONSTRAINT `support_threads_user_id_profiles_user_id_fk` FOREIGN KEY (`user_id`) REFERENCES `profiles`(`user_id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `support_threads` ADD CONSTRAINT `support_threads_order_id_orders_id_fk` FOREIGN KEY (`order_id`) REFERENCES `orders`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `votes` ADD CONSTRAINT `votes_user_id_profiles_user_id_fk` FOREIGN KEY (`user_id`) REFERENCES `profiles`(`user_id`) ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `votes` ADD CONSTRAINT `votes_show_id_shows_id_fk` FOREIGN KEY (`show_id`) REFERENCES `shows`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE `votes` ADD CONSTRAINT `votes_city_id_cities_id_fk` FOREIGN KEY (`city_id`) REFERENCES `cities`(`id`) ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX `audit_entries_created_at` ON `audit_entries` (`created_at`);--> statement-breakpoint
CREATE INDEX `audit_entries_staff` ON `audit_entries` (`staff_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `audit_entries_action` ON `audit_entries` (`action`,`created_at`);--> statement-breakpoint
CREATE INDEX `audit_entries_entity` ON `audit_entries` (`entity_id`);--> statement-breakpoint
CREATE INDEX `rate_limits_expires_at` ON `rate_limits` (`expires_at`);--> statement-breakpoint
CREATE INDEX `sessions_expires_at` ON `sessions` (`expires_at`);--> statement-breakpoint
CREATE INDEX `sign_in_codes_expires_at` ON `sign_in_codes` (`expires_at`);--> statement-breakpoint
CREATE INDEX `performances_starts_at` ON `performances` (`starts_at`);--> statement-breakpoint
CREATE INDEX `performances_refund_all` ON `performances` (`refund_all_requested_at`);--> statement-breakpoint
CREATE INDEX `check_ins_performance` ON `check_ins` (`performance_id`,`scanned_at`);--> statement-breakpoint
CREATE INDEX `post_authors_suspended_at` ON `post_authors` (`suspended_at`);--> statement-breakpoint
CREATE INDEX `post_reports_resolved_at` ON `post_reports` (`resolved_at`);--> statement-breakpoint
CREATE INDEX `posts_thread` ON `posts` (`show_id`,`hidden`,`created_at`);--> statement-breakpoint
CREATE INDEX `posts_hidden` ON `posts` (`hidden`,`created_at`);--> statement-breakpoint
CREATE INDEX `posts_created_at` ON `posts` (`created_at`);--> statement-breakpoint
CREATE INDEX `jobs_run_at` ON `jobs` (`run_at`);--> statement-breakpoint
CREATE INDEX `jobs_finished_at` ON `jobs` (`finished_at`);--> statement-breakpoint
CREATE INDEX `notifications_inbox` ON `notifications` (`user_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `orders_user` ON `orders` (`user_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `orders_performance` ON `orders` (`performance_id`,`status`);--> statement-breakpoint
CREATE INDEX `orders_expiry` ON `orders` (`status`,`expires_at`);--> statement-breakpoint
CREATE INDEX `orders_kind` ON `orders` (`kind`,`created_at`);--> statement-breakpoint
CREATE INDEX `orders_created_at` ON `orders` (`created_at`);--> statement-breakpoint
CREATE INDEX `payments_next_check_at` ON `payments` (`next_check_at`);--> statement-breakpoint
CREATE INDEX `payments_captured_at` ON `payments` (`captured_at`,`amount_kzt`);--> statement-breakpoint
CREATE INDEX `refunds_completed_at` ON `refunds` (`completed_at`,`amount_kzt`);--> statement-breakpoint
CREATE INDEX `tickets_performance` ON `tickets` (`performance_id`,`status`);--> statement-breakpoint
CREATE INDEX `holds_user` ON `holds` (`user_id`,`created_at`);--> statement-breakpoint
CREATE INDEX `performance_seats_on_sale` ON `performance_seats` (`is_on_sale`,`performance_id`);--> statement-breakpoint
CREATE INDEX `support_threads_inbox` ON `support_threads` (`status`,`updated_at`);--> statement-breakpoint
CREATE INDEX `support_threads_updated_at` ON `support_threads` (`updated_at`);--> statement-breakpoint
CREATE INDEX `votes_show_city` ON `votes` (`show_id`,`city_id`,`updated_at`);