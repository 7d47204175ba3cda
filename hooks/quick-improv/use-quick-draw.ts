import { useEffect, useLayoutEffect } from "react";
import { useAppState, useAppStore } from "@/contexts/store-context";
import { joinDetails } from "@/domain/labels";
import { listDrawPool } from "@/domain/quick-improv/draw";
import { resolveQuickDurationsSec } from "@/domain/quick-improv/quick-durations";
import { createTiming } from "@/domain/timer/turns";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { Improvisation } from "@/models/card";
import type { QuickOptions } from "@/models/session";
import {
	drawQuickTheme,
	endQuickImprovVisit,
	selectQuickCategory,
} from "@/store/quick-improv/quick-draw-actions";

interface QuickDraw {
	options: QuickOptions;
	/** null while the chosen category has no theme to draw. */
	improvisation: Improvisation | null;
}

/** Draws a theme when Quick Improv mounts, and again once an empty pool gains a theme. */
export function useQuickDraw(): QuickDraw {
	const store = useAppStore();
	const draw = useAppState((state) => state.quickDraw);
	const themes = useAppState((state) => state.themes);
	const options = useAppState((state) => state.quickOptions);
	const { nature, players, durationSec } = options;
	const categoryId = useAppState(selectQuickCategory)?.id ?? null;
	const needsDraw = draw === null && listDrawPool(themes, categoryId).length > 0;

	useLayoutEffect(() => {
		if (needsDraw) drawQuickTheme(store);
	}, [needsDraw, store]);
	useEffect(() => () => endQuickImprovVisit(store), [store]);
	useAnnouncement(draw && joinDetails([draw.theme.text, draw.category?.name]));

	return {
		options: { ...options, categoryId },
		improvisation: draw && {
			themeText: draw.theme.text,
			categoryName: draw.category?.name ?? null,
			nature,
			players,
			playersLabel: "",
			...createTiming(resolveQuickDurationsSec(durationSec, draw.category)),
		},
	};
}
