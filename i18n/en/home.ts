export const home = {
	home: {
		drawTheme: "Draw a theme",
		randomCategory: "Random category",
		autoDuration: "Auto duration",
		match: "Match",
		inProgressCount_one: "{{count}} in progress",
		inProgressCount_other: "{{count}} in progress",
		soundOn: "Sound on",
		soundOff: "Sound off",
		matchInProgress: "Match in progress",
		lastMatch: "Last match",
		lastSession: "Last session",
		resumeMatch: "Resume match",
		viewRecap: "View recap",
		firstMatchTitle: "Refereeing tonight?",
		firstMatchBody:
			"Kazoo deals the cards, times each scene, counts the fouls and keeps the score.",
	},
};
