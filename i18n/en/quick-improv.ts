export const quickImprov = {
	quick: {
		title: "Quick improv",
		random: "Random",
		redraw: "Redraw",
		start: "Start",
		emptyTitle: "Add themes first",
		emptyBody: "Kazoo draws from your theme bank. Begin with the starter list, or add your own.",
		emptyCategory: "No themes in this category",
		useRandom: "Use random",
	},
	summary: {
		title: "Saved to history",
		completed: "Time’s up",
		stopped: "Stopped early",
		played: "{{duration}} played",
		planned: "{{duration}} planned",
		again: "Again",
		secondTeam: "Second team",
	},
};
