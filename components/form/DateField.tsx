import { parseISO } from "date-fns/parseISO";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, useWindowDimensions, View } from "react-native";
import { ThemeProvider, useTheme } from "react-native-paper";
import { Calendar, en, fr, registerTranslation } from "react-native-paper-dates";
import { AppIcon } from "@/components/ui/AppIcon";
import { Touchable } from "@/components/ui/buttons/Touchable";
import { AppText } from "@/components/ui/text/AppText";
import { useLanguage } from "@/contexts/language-context";
import { useSheets } from "@/contexts/sheet-context";
import { formatLongDate, formatWeekdayDate, toCalendarDate } from "@/domain/dates";
import { usePalette } from "@/hooks/use-palette";
import { CONTROL_HEIGHT, CORNER, ICON_SIZE, SPACING } from "@/theme/tokens";

registerTranslation("en", en);
registerTranslation("fr", fr);

/** The calendar fills its parent. This height holds a month of six weeks. */
const CALENDAR_HEIGHT = 440;
const YEAR_RANGE = 10;

interface DateFieldProps {
	/** A calendar date (YYYY-MM-DD). */
	date: string;
	onChange: (date: string) => void;
}

function MonthCalendar({ date, onChange }: DateFieldProps): ReactNode {
	const language = useLanguage();
	const paperTheme = useTheme();
	const { width } = useWindowDimensions();
	const selectedDate = parseISO(date);
	// The calendar draws its month label at 70% opacity, which needs the full text colour.
	const colors = { ...paperTheme.colors, onSurfaceVariant: paperTheme.colors.onSurface };
	const calendar = (
		<View testID="calendar" style={{ height: CALENDAR_HEIGHT, marginHorizontal: SPACING.xs }}>
			<ThemeProvider theme={{ ...paperTheme, colors }}>
				<Calendar
					// The calendar keeps its first width, so a rotation has to remount it.
					key={width}
					mode="single"
					locale={language}
					startWeekOnMonday
					startYear={selectedDate.getFullYear() - YEAR_RANGE}
					endYear={selectedDate.getFullYear() + YEAR_RANGE}
					date={selectedDate}
					onChange={(day) => day.date && onChange(toCalendarDate(day.date.getTime()))}
				/>
			</ThemeProvider>
		</View>
	);

	// The year picker is a FlatList, and React Native logs an error for one inside a plain ScrollView.
	return (
		<FlatList
			data={[]}
			renderItem={() => null}
			ListHeaderComponent={calendar}
			alwaysBounceVertical={false}
		/>
	);
}

/** A button that shows `date` and opens a month calendar. */
export function DateField({ date, onChange }: DateFieldProps): ReactNode {
	const { t } = useTranslation();
	const language = useLanguage();
	const palette = usePalette();
	const [nowMs] = useState(Date.now);
	const { showCustomSheet } = useSheets();

	function showCalendar(): void {
		showCustomSheet({
			title: t("form.date"),
			renderContent: (closeSheet) => (
				<MonthCalendar
					date={date}
					onChange={(nextDate) => {
						closeSheet();
						onChange(nextDate);
					}}
				/>
			),
		});
	}

	return (
		<Touchable
			aria-label={t("actions.choose", {
				name: t("form.date"),
				value: formatLongDate(date, language),
			})}
			onPress={showCalendar}
			style={{
				minHeight: CONTROL_HEIGHT.main,
				paddingHorizontal: SPACING.md,
				borderRadius: CORNER.md,
				backgroundColor: palette.raised,
			}}
		>
			<AppIcon name="calendar" colour={palette.text} size={ICON_SIZE.sm} />
			<AppText variant="labelLarge" style={{ flexShrink: 1 }}>
				{formatWeekdayDate(date, nowMs, language)}
			</AppText>
		</Touchable>
	);
}
