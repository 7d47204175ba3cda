export const launch = {
	storage: {
		saveFailed: "Could not save, try again",
		unavailableTitle: "Your data could not be opened",
		unavailableBody:
			"Nothing has been changed. Free some space or restart the device, then try again.",
		problemTitle: "Some data could not be read",
		unreadableBody:
			"This may be temporary. If you start without this data, new changes can replace it.",
		corruptBody:
			"Everything readable was kept, and a copy of the original was set aside on this device.",
		startEmpty: "Start without this data",
		continue: "Continue",
		problem: {
			corrupt: "{{collection}}: damaged",
			newer_format:
				"{{collection}}: saved by a newer Kazoo. Update the app to open this data; a change made before then replaces it.",
			unreadable: "{{collection}}: could not be read",
		},
		collection: {
			settings: "Settings",
			categories: "Categories",
			themes: "Themes",
			recentThemeIds: "Recent draws",
			quickOptions: "Quick improv options",
			quickRun: "Running timer",
			cardBacks: "Card backs",
			sessionsByMonth: "Session history",
			matchesById: "Matches",
		},
	},
	crash: {
		title: "Something went wrong",
		body: "Restart Kazoo to carry on from your last saved action.",
		restart: "Restart",
	},
};
