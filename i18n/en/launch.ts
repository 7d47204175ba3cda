export const launch = {
	storage: {
		saveFailed: "Could not save, try again",
		unavailableTitle: "Your data could not be opened",
		unavailableBody:
			"Nothing has been changed. Free some space or restart the device, then try again.",
		unreadTitle: "Some data could not be read",
		unreadBody:
			"It stays on this device, untouched. Anything you add is saved, and the two are merged later.",
		corruptTitle: "Some data is damaged",
		corruptBody:
			"A backup can bring back what was lost. This device keeps a copy of the damaged data.",
		startEmpty: "Start without this data",
		continue: "Continue",
		shareCopy: "Share the damaged data",
		copyFileName: "kazoo-damaged-data-{{date}}",
		namedMatch: "Match “{{title}}”",
		unnamedMatch: "A match",
		month: "Sessions, {{month}}",
		problem: {
			newer_format: "Saved by a newer Kazoo. Update the app to open this data.",
			unreadable: "Could not be read. This may be temporary.",
		},
		loss: {
			everything: "Lost: nothing could be recovered.",
			rows_one: "{{count, number}} of {{rowCount, number}} is lost.",
			rows_other: "{{count, number}} of {{rowCount, number}} are lost.",
			fields: "Recovered, with some details reset.",
			score: "A card, a foul or a rule is lost. Check the score.",
		},
		collection: {
			settings: "Settings",
			categories: "Categories",
			themes: "Themes",
			recentThemeIds: "Recent draws",
			quickOptions: "Quick improv options",
			quickRun: "Running timer",
			playerGroups: "Groups",
			cardBacks: "Card backs",
			sessionsByMonth: "Session history",
			matchesById: "Matches",
		},
	},
	crash: {
		title: "Something went wrong",
		body: "Restart Kazoo, and you will carry on from your last saved action.",
		restart: "Restart",
	},
};
