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
		preview: {
			title: "Backup from {{date}}",
			body: "Restoring applies its settings and adds what this device lacks. What you edited here is kept, and nothing is deleted.",
		},
		restored: {
			title: "Backup restored",
			body: "Its settings now apply. Here is what changed on this device.",
		},
		unsaved: {
			title: "Not saved yet",
			body: "The backup’s data will be gone if Kazoo closes now. Free some space, then try again.",
		},
		changed_one: "{{count, number}} updated from the backup",
		changed_other: "{{count, number}} updated from the backup",
		kept_one: "{{count, number}} kept as it is on this device",
		kept_other: "{{count, number}} kept as they are on this device",
		copied_one: "{{count, number}} differs, and is added as a copy",
		copied_other: "{{count, number}} differ, and are added as copies",
		bankLeftOut: "This backup’s themes and categories don’t fit, and are left out. {{limit}}",
		incomplete: "This backup is incomplete. {{omissions}}",
		omission: {
			title: "This backup will be incomplete",
			body: "{{omissions}} Keep your earlier backups too.",
			confirm: "Back up anyway",
			unread: "Could not be read: {{collections}}.",
			photos_one: "{{count}} card-back photo is missing.",
			photos_other: "{{count}} card-back photos are missing.",
		},
		inFile_zero: "Nothing in the backup",
		inFile_one: "{{count, number}} in the backup",
		inFile_other: "{{count, number}} in the backup",
		added: "+{{added, number}}",
		unchanged: "No change",
		collection: {
			themes: "Themes",
			categories: "Categories",
			matches: "Matches",
			sessions: "Sessions",
			playerGroups: "Groups",
			cardBacks: "Card-back photos",
		},
		error: {
			damaged:
				"This backup is damaged or incomplete. Make a new one on the other device. Nothing was changed.",
			foreign: "This is not a Kazoo backup. Choose a file made with “Back up”.",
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
		copyHint: "You can also select and copy this text.",
		inProgress: "Exporting",
		backupTooLarge:
			"A backup holds up to {{megabytes}}\u00a0MB. Delete some card-back photos, then try again.",
		themesFileName: "kazoo-themes-{{date}}",
		backupFileName: "kazoo-backup-{{date}}",
	},
};
