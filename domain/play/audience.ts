import { compareIsoDates } from "@/domain/compare-iso-dates";
import { findRevealedCard, listPeriodCards } from "@/domain/match-queries";
import type { Card } from "@/models/card";
import type { Match } from "@/models/match";

/** What the audience view shows. `card` is always revealed or played. */
type AudienceSlide =
	| { kind: "lineup" | "periods" | "result" }
	| { kind: "card" | "scene" | "vote" | "point"; card: Card };

function findLastPlayedCard(match: Match): Card | undefined {
	return listPeriodCards(match, match.currentPeriod)
		.filter((card) => card.state === "played")
		.sort((first, second) => compareIsoDates(first.playedAt ?? "", second.playedAt ?? ""))
		.at(-1);
}

/** Follows from the stored match alone, so that Undo and a restart need no further state. */
export function getAudienceSlide(match: Match): AudienceSlide {
	if (match.status === "finished") return { kind: "result" };

	const card = findRevealedCard(match);
	if (card) {
		if (!match.phase || match.phase.kind === "caucus") return { kind: "card", card };
		return { kind: match.phase.kind === "vote" ? "vote" : "scene", card };
	}
	const lastPlayedCard = findLastPlayedCard(match);
	if (lastPlayedCard) return { kind: "point", card: lastPlayedCard };
	return { kind: match.currentPeriod === 1 ? "lineup" : "periods" };
}
