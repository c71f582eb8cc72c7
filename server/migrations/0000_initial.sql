CREATE TABLE `sessions` (
	`tokenHash` text PRIMARY KEY NOT NULL,
	`userId` text NOT NULL,
	`lastUsedAt` integer NOT NULL,
	FOREIGN KEY (`userId`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sessions_user` ON `sessions` (`userId`);--> statement-breakpoint
CREATE TABLE `sign_in_codes` (
	`audience` text NOT NULL,
	`email` text NOT NULL,
	`codeHash` text NOT NULL,
	`expiresAt` integer NOT NULL,
	`failedAttemptCount` integer NOT NULL,
	PRIMARY KEY(`audience`, `email`)
);
--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`displayName` text,
	`role` text NOT NULL,
	`siteId` text,
	`homeSpaceId` text,
	`locale` text DEFAULT 'en' NOT NULL,
	`pushToken` text,
	`pushPlatform` text,
	`notificationToggles` text DEFAULT '{}' NOT NULL,
	`deletedAt` integer,
	FOREIGN KEY (`siteId`) REFERENCES `sites`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`homeSpaceId`) REFERENCES `spaces`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_email_unique` ON `users` (`email`);--> statement-breakpoint
CREATE UNIQUE INDEX `users_pushToken_unique` ON `users` (`pushToken`);--> statement-breakpoint
CREATE INDEX `users_site_role` ON `users` (`siteId`,`role`);--> statement-breakpoint
CREATE TABLE `administrator_sessions` (
	`tokenHash` text PRIMARY KEY NOT NULL,
	`administratorId` text NOT NULL,
	`expiresAt` integer NOT NULL,
	FOREIGN KEY (`administratorId`) REFERENCES `administrators`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `administrators` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `administrators_email_unique` ON `administrators` (`email`);--> statement-breakpoint
CREATE TABLE `active_alerts` (
	`subjectId` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `controller_states` (
	`unitId` text NOT NULL,
	`mode` text NOT NULL,
	`sensorBiasC` real NOT NULL,
	`saturationCount` integer NOT NULL,
	`presetC` real NOT NULL,
	`evaluatedAt` integer NOT NULL,
	PRIMARY KEY(`unitId`, `mode`),
	FOREIGN KEY (`unitId`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `holidays` (
	`id` text PRIMARY KEY NOT NULL,
	`siteId` text NOT NULL,
	`date` text NOT NULL,
	`name` text NOT NULL,
	FOREIGN KEY (`siteId`) REFERENCES `sites`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `holidays_site_date` ON `holidays` (`siteId`,`date`);--> statement-breakpoint
CREATE TABLE `schedule_runs` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`siteId` text NOT NULL,
	`scheduleName` text NOT NULL,
	`action` text NOT NULL,
	`presetId` text,
	`scheduledAt` integer NOT NULL,
	`loggedAt` integer NOT NULL,
	`status` text NOT NULL,
	`unitCount` integer DEFAULT 0 NOT NULL,
	`confirmedCount` integer DEFAULT 0 NOT NULL,
	`queuedUnitIds` text DEFAULT '[]' NOT NULL,
	`commandIds` text DEFAULT '[]' NOT NULL,
	FOREIGN KEY (`siteId`) REFERENCES `sites`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`presetId`) REFERENCES `presets`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `schedule_runs_site` ON `schedule_runs` (`siteId`,`scheduledAt`);--> statement-breakpoint
CREATE INDEX `schedule_runs_status` ON `schedule_runs` (`status`);--> statement-breakpoint
CREATE TABLE `schedule_spaces` (
	`scheduleId` text NOT NULL,
	`spaceId` text NOT NULL,
	PRIMARY KEY(`scheduleId`, `spaceId`),
	FOREIGN KEY (`scheduleId`) REFERENCES `schedules`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`spaceId`) REFERENCES `spaces`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `schedules` (
	`id` text PRIMARY KEY NOT NULL,
	`siteId` text NOT NULL,
	`name` text NOT NULL,
	`weekdays` text NOT NULL,
	`localTime` text NOT NULL,
	`action` text NOT NULL,
	`presetId` text,
	`isSiteWide` integer NOT NULL,
	`isEnabled` integer NOT NULL,
	`processedUntil` integer NOT NULL,
	FOREIGN KEY (`siteId`) REFERENCES `sites`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`presetId`) REFERENCES `presets`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `schedules_site` ON `schedules` (`siteId`);--> statement-breakpoint
CREATE TABLE `commands` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`siteId` text NOT NULL,
	`unitId` text NOT NULL,
	`userId` text,
	`source` text NOT NULL,
	`action` text NOT NULL,
	`previous` text NOT NULL,
	`payload` text NOT NULL,
	`presetName` text,
	`scheduleName` text,
	`autoModeReason` text,
	`result` text NOT NULL,
	`errorCode` text,
	`at` integer NOT NULL,
	`finishedAt` integer,
	`isAwaitingAck` integer DEFAULT false NOT NULL,
	FOREIGN KEY (`siteId`) REFERENCES `sites`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`unitId`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`userId`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `commands_id_unique` ON `commands` (`id`);--> statement-breakpoint
CREATE INDEX `commands_site` ON `commands` (`siteId`);--> statement-breakpoint
CREATE INDEX `commands_unit` ON `commands` (`unitId`);--> statement-breakpoint
CREATE INDEX `commands_pending` ON `commands` (`at`) WHERE result = 'pending';--> statement-breakpoint
CREATE TABLE `units` (
	`id` text PRIMARY KEY NOT NULL,
	`siteId` text NOT NULL,
	`spaceId` text NOT NULL,
	`controllerId` text NOT NULL,
	`name` text NOT NULL,
	`setpointStepC` real DEFAULT 0.5 NOT NULL,
	`power` integer DEFAULT false NOT NULL,
	`mode` text DEFAULT 'cool' NOT NULL,
	`setpointC` real DEFAULT 24 NOT NULL,
	`fan` text DEFAULT 'auto' NOT NULL,
	`hasReported` integer DEFAULT false NOT NULL,
	`state` text DEFAULT 'idle' NOT NULL,
	`lastCommandId` text,
	`updatedAt` integer NOT NULL,
	FOREIGN KEY (`siteId`) REFERENCES `sites`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`spaceId`) REFERENCES `spaces`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`controllerId`) REFERENCES `devices`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `units_site` ON `units` (`siteId`);--> statement-breakpoint
CREATE INDEX `units_space` ON `units` (`spaceId`);--> statement-breakpoint
CREATE INDEX `units_controller` ON `units` (`controllerId`);--> statement-breakpoint
CREATE TABLE `devices` (
	`id` text PRIMARY KEY NOT NULL,
	`siteId` text NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`spaceId` text,
	`hubId` text,
	`secretHash` text,
	`isOnline` integer DEFAULT false NOT NULL,
	`isInFault` integer DEFAULT false NOT NULL,
	`faultCode` text,
	`lastSeen` integer,
	`latestValues` text,
	FOREIGN KEY (`siteId`) REFERENCES `sites`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`spaceId`) REFERENCES `spaces`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`hubId`) REFERENCES `devices`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `devices_site` ON `devices` (`siteId`,`kind`);--> statement-breakpoint
CREATE INDEX `devices_hub` ON `devices` (`hubId`);--> statement-breakpoint
CREATE UNIQUE INDEX `devices_one_sensor_per_space` ON `devices` (`spaceId`) WHERE kind = 'sensor';--> statement-breakpoint
CREATE TABLE `feedback` (
	`id` text PRIMARY KEY NOT NULL,
	`siteId` text NOT NULL,
	`spaceId` text NOT NULL,
	`authorId` text NOT NULL,
	`kind` text NOT NULL,
	`comment` text,
	`attachment` text,
	`state` text NOT NULL,
	`createdAt` integer NOT NULL,
	`updatedAt` integer NOT NULL,
	`closedAt` integer,
	FOREIGN KEY (`siteId`) REFERENCES `sites`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`spaceId`) REFERENCES `spaces`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`authorId`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `feedback_site` ON `feedback` (`siteId`,`updatedAt`,`id`);--> statement-breakpoint
CREATE INDEX `feedback_site_open` ON `feedback` (`siteId`,`updatedAt`,`id`) WHERE closedAt IS NULL;--> statement-breakpoint
CREATE INDEX `feedback_author` ON `feedback` (`authorId`,`updatedAt`,`id`);--> statement-breakpoint
CREATE INDEX `feedback_space` ON `feedback` (`spaceId`,`closedAt`);--> statement-breakpoint
CREATE UNIQUE INDEX `feedback_one_open_per_author_and_space` ON `feedback` (`siteId`,`authorId`,`spaceId`) WHERE closedAt IS NULL;--> statement-breakpoint
CREATE TABLE `feedback_submissions` (
	`draftId` text PRIMARY KEY NOT NULL,
	`feedbackId` text NOT NULL,
	`kind` text NOT NULL,
	`runningMode` text,
	`at` integer NOT NULL,
	FOREIGN KEY (`feedbackId`) REFERENCES `feedback`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `feedback_submissions_feedback` ON `feedback_submissions` (`feedbackId`);--> statement-breakpoint
CREATE TABLE `messages` (
	`sequence` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`feedbackId` text NOT NULL,
	`authorId` text,
	`body` text,
	`assistantMessage` text,
	`at` integer NOT NULL,
	FOREIGN KEY (`feedbackId`) REFERENCES `feedback`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`authorId`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE UNIQUE INDEX `messages_id_unique` ON `messages` (`id`);--> statement-breakpoint
CREATE INDEX `messages_feedback` ON `messages` (`feedbackId`);--> statement-breakpoint
CREATE TABLE `suggestions` (
	`id` text PRIMARY KEY NOT NULL,
	`feedbackId` text NOT NULL,
	`unitId` text NOT NULL,
	`current` text NOT NULL,
	`proposed` text NOT NULL,
	`status` text NOT NULL,
	`isOutdated` integer DEFAULT false NOT NULL,
	`commandId` text,
	`appliedAt` integer,
	FOREIGN KEY (`feedbackId`) REFERENCES `feedback`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`unitId`) REFERENCES `units`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `suggestions_feedback` ON `suggestions` (`feedbackId`);--> statement-breakpoint
CREATE INDEX `suggestions_unit` ON `suggestions` (`unitId`);--> statement-breakpoint
CREATE INDEX `suggestions_applied` ON `suggestions` (`appliedAt`);--> statement-breakpoint
CREATE UNIQUE INDEX `suggestions_applying` ON `suggestions` (`commandId`) WHERE commandId IS NOT NULL;--> statement-breakpoint
CREATE TABLE `unread_feedback` (
	`userId` text NOT NULL,
	`feedbackId` text NOT NULL,
	PRIMARY KEY(`userId`, `feedbackId`),
	FOREIGN KEY (`userId`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`feedbackId`) REFERENCES `feedback`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `unread_feedback_feedback` ON `unread_feedback` (`feedbackId`);--> statement-breakpoint
CREATE TABLE `hourly_readings` (
	`sensorId` text NOT NULL,
	`hourAt` integer NOT NULL,
	`tempCMin` real,
	`tempCMax` real,
	`tempCSum` real NOT NULL,
	`tempCCount` integer NOT NULL,
	`humidityPctMin` real,
	`humidityPctMax` real,
	`humidityPctSum` real NOT NULL,
	`humidityPctCount` integer NOT NULL,
	`tvocPpbMin` real,
	`tvocPpbMax` real,
	`tvocPpbSum` real NOT NULL,
	`tvocPpbCount` integer NOT NULL,
	`co2PpmMin` real,
	`co2PpmMax` real,
	`co2PpmSum` real NOT NULL,
	`co2PpmCount` integer NOT NULL,
	`pm10Min` real,
	`pm10Max` real,
	`pm10Sum` real NOT NULL,
	`pm10Count` integer NOT NULL,
	`pm25Min` real,
	`pm25Max` real,
	`pm25Sum` real NOT NULL,
	`pm25Count` integer NOT NULL,
	PRIMARY KEY(`sensorId`, `hourAt`)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `readings` (
	`sensorId` text NOT NULL,
	`at` integer NOT NULL,
	`tempC` real,
	`humidityPct` real,
	`tvocPpb` real,
	`co2Ppm` real,
	`pm10` real,
	`pm25` real,
	PRIMARY KEY(`sensorId`, `at`)
) WITHOUT ROWID;
--> statement-breakpoint
CREATE TABLE `presets` (
	`id` text PRIMARY KEY NOT NULL,
	`siteId` text NOT NULL,
	`name` text NOT NULL,
	`mode` text NOT NULL,
	`setpointC` real NOT NULL,
	`fan` text NOT NULL,
	`createdInWeb` integer DEFAULT true NOT NULL,
	FOREIGN KEY (`siteId`) REFERENCES `sites`(`id`) ON UPDATE no action ON DELETE no action
);
--> statement-breakpoint
CREATE INDEX `presets_site` ON `presets` (`siteId`);--> statement-breakpoint
CREATE TABLE `sites` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`timezone` text NOT NULL,
	`latitude` real NOT NULL,
	`longitude` real NOT NULL,
	`outdoorWeather` text
);
--> statement-breakpoint
CREATE TABLE `spaces` (
	`id` text PRIMARY KEY NOT NULL,
	`siteId` text NOT NULL,
	`name` text NOT NULL,
	`floor` text NOT NULL,
	`autoMode` integer DEFAULT false NOT NULL,
	`presetId` text,
	FOREIGN KEY (`siteId`) REFERENCES `sites`(`id`) ON UPDATE no action ON DELETE no action,
	FOREIGN KEY (`presetId`) REFERENCES `presets`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `spaces_site` ON `spaces` (`siteId`);