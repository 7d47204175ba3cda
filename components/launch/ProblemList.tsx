import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { AppIcon } from "@/components/ui/AppIcon";
import { Panel } from "@/components/ui/Panel";
import { Row } from "@/components/ui/Row";
import { AppText } from "@/components/ui/text/AppText";
import { useLanguage } from "@/contexts/language-context";
import { usePalette } from "@/hooks/use-palette";
import type { StorageProblem } from "@/services/repository";
import { SPACING } from "@/theme/tokens";
import { describeProblems } from "./describe-problems";

export function ProblemList({ problems }: { problems: StorageProblem[] }): ReactNode {
	const { t } = useTranslation();
	const palette = usePalette();
	const descriptions = describeProblems(problems, t, useLanguage());

	return (
		<Panel style={{ backgroundColor: palette.warningContainer }}>
			{descriptions.map(({ title, details, documentCount }) => (
				<Row key={title + details} accessible style={{ alignItems: "flex-start", gap: SPACING.md }}>
					<AppIcon name="alert-outline" colour={palette.warning} />
					<View style={{ flex: 1 }}>
						<AppText variant="titleSmall">
							{documentCount === 1 ? title : `${title} × ${documentCount}`}
						</AppText>
						<AppText variant="bodyMedium">{details}</AppText>
					</View>
				</Row>
			))}
		</Panel>
	);
}
