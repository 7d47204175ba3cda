import type { ReactNode } from "react";
import { getAudienceSlide } from "@/domain/play/audience";
import type { Match } from "@/models/match";
import { CardSlide } from "./slides/CardSlide";
import { LineupSlide } from "./slides/LineupSlide";
import { PeriodsSlide } from "./slides/PeriodsSlide";
import { PointSlide } from "./slides/PointSlide";
import { ResultSlide } from "./slides/ResultSlide";
import { SceneSlide } from "./slides/SceneSlide";
import { VoteSlide } from "./slides/VoteSlide";

/** The slide of the match's current step. */
export function MatchSlide({ match }: { match: Match }): ReactNode {
	const slide = getAudienceSlide(match);
	switch (slide.kind) {
		case "lineup":
			return <LineupSlide match={match} />;
		case "card":
			return <CardSlide match={match} card={slide.card} />;
		case "scene":
			return <SceneSlide match={match} card={slide.card} />;
		case "vote":
			return <VoteSlide match={match} card={slide.card} />;
		case "point":
			return <PointSlide match={match} card={slide.card} />;
		case "periods":
			return <PeriodsSlide match={match} />;
		case "result":
			return <ResultSlide match={match} />;
	}
}
