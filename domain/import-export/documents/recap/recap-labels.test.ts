import { createI18n } from "@/i18n/create-i18n";
import { DEFAULT_MATCH_RULES } from "@/models/match-rules";
import { listRuleLabels } from "./recap-labels";

const { t } = createI18n("en");

describe("listRuleLabels", () => {
	it("describes the default rules", () => {
		expect(listRuleLabels(DEFAULT_MATCH_RULES, t)).toEqual([
			"1 point for a win",
			"No points for a draw",
			"1 point to the opponent every 3 fouls",
			"Expulsion after 2 personal fouls or a match penalty",
		]);
	});

	it("describes rules with major fouls on and expulsions off", () => {
		const rules = {
			pointsPerWin: 2,
			pointsPerDraw: 1,
			foulThreshold: 1,
			majorFoulsOn: true,
			expulsionFoulCount: 0,
		};

		expect(listRuleLabels(rules, t)).toEqual([
			"2 points for a win",
			"1 point each for a draw",
			"1 point to the opponent for every foul",
			"A major foul counts twice",
		]);
	});

	it("uses the French zero form when pointsPerDraw is 0", () => {
		const labels = listRuleLabels(DEFAULT_MATCH_RULES, createI18n("fr").t);

		expect(labels).toContain("Aucun point en cas d’égalité");
	});
});
