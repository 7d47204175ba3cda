export const home = {
	home: {
		drawTheme: "Draw a theme",
		match: "Match",
		inProgressCount_one: "{{count}} in progress",
		inProgressCount_other: "{{count}} in progress",
		soundOn: "Sound on",
		soundOff: "Sound off",
		lastSession: "Last session",
		resumeMatch: "Resume match",
		viewRecap: "View recap",
		firstMatchTitle: "Refereeing tonight?",
		firstMatchBody:
			"Kazoo deals the cards, times each scene, counts the fouls and keeps the score.",
	},
};
