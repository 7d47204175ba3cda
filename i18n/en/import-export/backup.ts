export const backup = {
	backup: {
		create: "Back up",
		restoreTitle: "Restore a backup",
		restore: "Restore",
		refusedTitle: "This file can’t be restored",
		sourceTitle: "Bring your data over",
		sourceBody:
			"Choose a file made with “Back up”. You will see what it holds before anything changes.",
		inProgress: "Going through your backup…",
		dated: "Backup from {{date}}",
		previewBody:
			"Restoring applies its settings and adds what this device lacks. Nothing is deleted.",
		restored: "Backup restored",
		restoredBody: "Its settings now apply, and what was missing has been added.",
		inFile: "{{rowCount}} in the backup",
		collection: {
			themes: "Themes",
			categories: "Categories",
			matches: "Matches",
			sessions: "Sessions",
			cardBacks: "Card-back photos",
		},
		error: {
			damaged:
				"This backup is damaged or incomplete. Make a new one on the other device. Nothing was changed.",
			foreign: "This file is not a Kazoo backup. Nothing was changed.",
			not_utf8:
				"This file is not valid UTF-8 text: it is damaged, or it is not a Kazoo backup. Nothing was changed.",
			newer_format: "This backup comes from a newer Kazoo. Update the app, then try again.",
			too_large:
				"This file is over {{megabytes}}\u00a0MB, the limit for a backup. Nothing was changed.",
			photos:
				"The photos could not be saved, so nothing was restored. Free some space, then try again.",
		},
	},
	export: {
		failed: "Export failed, try again",
		inProgress: "Exporting",
		backupTooLarge:
			"A backup holds up to {{megabytes}}\u00a0MB. Delete some card-back photos, then try again.",
		themesFileName: "kazoo-themes-{{date}}",
		backupFileName: "kazoo-backup-{{date}}",
	},
};
