export const matchFile = {
	matchFile: {
		send: "Send this match",
		sendHint: "One file, which opens in Kazoo on another device.",
		share: "Share the file",
		fileLabel: "match",
		includeNotes: "Include my private notes",
		holdsUnplayed_one:
			"This file holds {{count}} unplayed card. Anyone who receives it can read it.",
		holdsUnplayed_other:
			"This file holds {{count}} unplayed cards. Anyone who receives it can read them.",
		omitsUnplayed_one: "Your unplayed card is left out.",
		omitsUnplayed_other: "Your {{count}} unplayed cards are left out.",
		status: { draft: "Draft", in_progress: "In progress", finished: "Finished" },
		contents: {
			title: "The file holds",
			unplayedCards: "Unplayed cards",
			notes: "Private notes",
			usedCards: "Played or discarded cards",
			fouls: "Fouls",
			players: "Players’ names",
			rules: "Category rules",
		},
		open: "Open a file",
		add: "Add this match",
		alreadyHere:
			"This match is already here. Replacing it keeps the notes and unplayed cards that the file leaves out.",
		olderFile:
			"This match is already here, and changed after the file’s version. Replacing it undoes those changes.",
		tooManyCards:
			"This match is already here. It can’t be replaced: with your unplayed cards, it would have more than {{maximum}}.",
		fileVersion: "In the file",
		localVersion: "On this device",
		updated: "Last changed {{date}}, {{time}}",
		keepBoth: "Keep both",
		replace: "Replace",
		replaced: "Match replaced",
		addCategories_one: "Add {{count}} category and its rule",
		addCategories_other: "Add {{count}} categories and their rules",
		categoriesLeftOut: "The file’s new categories are left out. {{limit}}",
		keptRules: "Your own rule is kept for: {{names}}.",
		refusedTitle: "This file can’t be opened",
		chooseAnother: "Choose another file",
		error: {
			damaged: "This match file is damaged or incomplete. Ask for it to be sent again.",
			foreign: "This is not a Kazoo match. Choose a .kazoo file made with “Send this match”.",
			backup: "This is a backup. To open it, go to Settings, then Restore a backup.",
			newer_format: "This match comes from a newer Kazoo. Update the app, then try again.",
			too_large:
				"This file is over {{megabytes}}\u00a0MB, so it is not a Kazoo match. A backup opens from Settings.",
			unreadable: "The file could not be read. Save it to this device, then choose it here.",
		},
	},
};
