CREATE TABLE `customers` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`birthday` text,
	`memo` text NOT NULL,
	`deleted` integer NOT NULL,
	`search_text` text NOT NULL,
	`last_visit_on` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `customers_by_last_visit` ON `customers` (`deleted`,`last_visit_on`);--> statement-breakpoint
CREATE INDEX `customers_by_birthday` ON `customers` (`birthday`);--> statement-breakpoint
CREATE INDEX `customers_by_name` ON `customers` (`name`);--> statement-breakpoint
CREATE TABLE `drafts` (
	`id` text PRIMARY KEY NOT NULL,
	`customer_id` text NOT NULL,
	`template` text NOT NULL,
	`text` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `drafts_by_customer` ON `drafts` (`customer_id`,`template`);--> statement-breakpoint
CREATE TABLE `entries` (
	`id` text PRIMARY KEY NOT NULL,
	`shop_id` text NOT NULL,
	`date` text NOT NULL,
	`kind` text NOT NULL,
	`label` text NOT NULL,
	`yen` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`shop_id`) REFERENCES `shops`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `entries_by_shop` ON `entries` (`shop_id`,`date`);--> statement-breakpoint
CREATE TABLE `payslips` (
	`id` text PRIMARY KEY NOT NULL,
	`shop_id` text NOT NULL,
	`period_start` text NOT NULL,
	`period_end` text NOT NULL,
	`actual_paid` integer,
	`actual_withheld` integer,
	`figures` text NOT NULL,
	`extra_lines` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`shop_id`) REFERENCES `shops`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `payslips_by_shop` ON `payslips` (`shop_id`,`period_start`);--> statement-breakpoint
CREATE TABLE `revision` (
	`id` integer PRIMARY KEY NOT NULL,
	`value` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `safety_copies` (
	`id` integer PRIMARY KEY NOT NULL,
	`saved_at` text NOT NULL,
	`payload` blob NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` text PRIMARY KEY NOT NULL,
	`language` text NOT NULL,
	`dormant_days` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `shifts` (
	`id` text PRIMARY KEY NOT NULL,
	`shop_id` text NOT NULL,
	`business_date` text NOT NULL,
	`started_at` text NOT NULL,
	`ended_at` text,
	`break_minutes` integer NOT NULL,
	`standby_minutes` integer NOT NULL,
	`rate` integer,
	`uses` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`shop_id`) REFERENCES `shops`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `shifts_by_shop` ON `shifts` (`shop_id`,`business_date`);--> statement-breakpoint
CREATE INDEX `shifts_by_date` ON `shifts` (`business_date`);--> statement-breakpoint
CREATE UNIQUE INDEX `one_open_shift` ON `shifts` ((ended_at is null)) WHERE ended_at is null;--> statement-breakpoint
CREATE TABLE `shops` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`cutoff_minutes` integer NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `terms_versions` (
	`id` text PRIMARY KEY NOT NULL,
	`shop_id` text NOT NULL,
	`starts_on` text NOT NULL,
	`pay_system` text NOT NULL,
	`cycle` text NOT NULL,
	`terms` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`shop_id`) REFERENCES `shops`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `terms_versions_by_shop` ON `terms_versions` (`shop_id`,`starts_on`);--> statement-breakpoint
CREATE TABLE `visits` (
	`id` text PRIMARY KEY NOT NULL,
	`shift_id` text NOT NULL,
	`customer_id` text,
	`designation` text NOT NULL,
	`douhan` integer NOT NULL,
	`drinks` integer NOT NULL,
	`sales` integer NOT NULL,
	`items` text NOT NULL,
	`at` text NOT NULL,
	`note` text NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`customer_id`) REFERENCES `customers`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `visits_by_shift` ON `visits` (`shift_id`);--> statement-breakpoint
CREATE INDEX `visits_by_customer` ON `visits` (`customer_id`);