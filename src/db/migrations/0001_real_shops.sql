CREATE TABLE `ledger_rows` (
	`shop_id` text NOT NULL,
	`until` text NOT NULL,
	`reads_from` text NOT NULL,
	`app_version` text NOT NULL,
	`stamp` integer NOT NULL,
	`entry` text NOT NULL,
	FOREIGN KEY (`shop_id`) REFERENCES `shops`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `ledger_rows_by_shop` ON `ledger_rows` (`shop_id`,`until`);--> statement-breakpoint
DROP INDEX `visits_by_customer`;--> statement-breakpoint
ALTER TABLE `visits` ADD `price_ids` text DEFAULT '{}' NOT NULL;--> statement-breakpoint
CREATE INDEX `visits_by_customer` ON `visits` (`customer_id`,`sales`);--> statement-breakpoint
CREATE TABLE `__new_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`shop_id` text NOT NULL,
	`date` text NOT NULL,
	`kind` text NOT NULL,
	`label` text NOT NULL,
	`yen` integer,
	`shift_id` text,
	`fine_id` text,
	`minutes` integer DEFAULT 0 NOT NULL,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	FOREIGN KEY (`shop_id`) REFERENCES `shops`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`shift_id`) REFERENCES `shifts`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
INSERT INTO `__new_entries`("id", "shop_id", "date", "kind", "label", "yen", "created_at", "updated_at") SELECT "id", "shop_id", "date", "kind", "label", "yen", "created_at", "updated_at" FROM `entries`;--> statement-breakpoint
DROP TABLE `entries`;--> statement-breakpoint
ALTER TABLE `__new_entries` RENAME TO `entries`;--> statement-breakpoint
CREATE INDEX `entries_by_shop` ON `entries` (`shop_id`,`date`);--> statement-breakpoint
CREATE INDEX `entries_by_shift` ON `entries` (`shift_id`);--> statement-breakpoint
ALTER TABLE `customers` ADD `reading` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `customers` ADD `drafts_use_reading` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `payslips` ADD `payments` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `payslips` ADD `repays` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `payslips` ADD `accepted` integer;--> statement-breakpoint
ALTER TABLE `payslips` ADD `skipped` integer DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE `payslips` ADD `takes_carry` integer DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE `payslips` DROP COLUMN `actual_paid`;--> statement-breakpoint
ALTER TABLE `safety_copies` ADD `format` integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE `safety_copies` ADD `summary` text;--> statement-breakpoint
ALTER TABLE `settings` ADD `own_name` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `shifts` ADD `standby_since` text;--> statement-breakpoint
ALTER TABLE `shifts` ADD `totals` text;--> statement-breakpoint
ALTER TABLE `shops` ADD `payslip_labels` text DEFAULT '[]' NOT NULL;--> statement-breakpoint
ALTER TABLE `shops` DROP COLUMN `name`;--> statement-breakpoint
ALTER TABLE `terms_versions` ADD `name` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `terms_versions` ADD `address` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `terms_versions` ADD `pay_days` text DEFAULT '[]' NOT NULL;
